import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNotice, useNotify, type Notice } from '@/contexts/NoticeContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useSetUndoOffer, useUndoOffer } from '@/contexts/UndoContext';
import { useWrites } from '@/hooks/log/useWrites';

/** What a screen does about Undo. An editor closes when it is pressed, and hides it once something has been typed. */
export type UndoManner = 'stays' | 'closes' | 'hidden';

/** The notice for the screen in front: its own, or else the standing offer of Undo. */
export function useShownNotice(manner: UndoManner): (Notice & { dismiss(): void; offer?: object }) | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [latest, notify] = [useNotice(), useNotify()];
  const [offer, setOffer] = [useUndoOffer(), useSetUndoOffer()];
  const isOfferCurrent = useFromStore((store) => store.revision === offer?.revision);
  const { commit } = useWrites();
  const own = isFocused ? latest : null;
  useEffect(() => {
    // It ends with the screen that showed it.
    if (own) return () => notify((current) => (current === own ? null : current));
  }, [own, notify]);

  if (own) return { ...own, dismiss: () => notify(null) };
  if (!isFocused || !offer || !isOfferCurrent || manner === 'hidden') return null;
  async function undo() {
    if (manner === 'closes') navigation.goBack();
    if (await commit(offer!.undo)) setOffer(null);
  }
  const actions = [{ label: t`Undo`, onPress: () => void undo() }, ...(manner === 'stays' ? offer.actions : [])];
  return { tone: 'good', text: offer.text, actions, offer, dismiss: () => setOffer(null) };
}
