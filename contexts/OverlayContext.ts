import { t } from '@lingui/core/macro';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { Keyboard } from 'react-native';

import type { Question } from '@/wording/questions/question';

import { createSharedState } from './sharedState';

export type Overlay =
  | { kind: 'dialog'; question: Question; settle(key: unknown): void }
  | { kind: 'sheet'; title: string; content: ReactNode };

interface OverlayActions {
  /** Resolves to the chosen answer's key, or to null if the dialog is dismissed. */
  ask<Key>(question: Question<Key>): Promise<Key | null>;
  /** Asks before something is destroyed. */
  confirm(title: string, text: string, label: string): Promise<boolean>;
  /** Says why something could not be done. */
  tell(title: string, ...texts: string[]): Promise<unknown>;
  openSheet(title: string, content: ReactNode): void;
  closeSheet(): void;
  /** After a choice that shows at once, behind the sheet. */
  closeSheetSoon(): void;
}

/** Holds the one dialog or sheet that is open. */
const [OverlayProvider, useShownOverlay, useSetShown] = createSharedState<Overlay>();
export { OverlayProvider, useShownOverlay };

/** Long enough to see a choice take hold, and it keeps the sheet's teardown out of the frame that shows it. */
const LINGER_MS = 150;

function createActions(setShown: Dispatch<SetStateAction<Overlay | null>>): OverlayActions {
  const ask = <Key>(question: Question<Key>) =>
    new Promise<Key | null>((resolve) => {
      Keyboard.dismiss();
      const settle = (key: Key | null) => {
        setShown(null);
        resolve(key);
      };
      setShown({ kind: 'dialog', question, settle });
    });
  const closeSheet = () => setShown((current) => (current?.kind === 'sheet' ? null : current));
  return {
    ask,
    confirm: async (title, text, label) =>
      (await ask({ title, paragraphs: [{ text }], answers: [{ key: 'yes', label, look: 'danger' }] })) !== null,
    tell: (title, ...texts) => ask({ title, paragraphs: texts.map((text) => ({ text })), answers: [], dismiss: t`OK` }),
    openSheet: (title, content) => setShown({ kind: 'sheet', title, content }),
    closeSheet,
    closeSheetSoon: () => void setTimeout(closeSheet, LINGER_MS),
  };
}

export function useOverlay(): OverlayActions {
  const setShown = useSetShown();
  return createActions(setShown);
}
