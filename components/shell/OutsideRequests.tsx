import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useShownOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useDataActions } from '@/hooks/transfer/useDataActions';
import { onRequest, type Request } from '@/services/device/requests';

/** Acts on a request from the tabs. Screens over them are closed first, and it waits for a form that the driver keeps, or a dialog. */
export function OutsideRequests() {
  const navigation = useNavigation();
  const store = useStore();
  const { openFile } = useDataActions();
  const isAtTabs = useIsFocused();
  const hasOverlay = useShownOverlay() !== null;
  const waiting = useRef<Request | null>(null);

  const act = useEffectEvent(() => {
    const request = waiting.current;
    waiting.current = null;
    if (request?.kind === 'file') openFile(request.source);
    else if (request && store.records.activeVehicleId) navigation.navigate('FillUp', {});
  });
  const receive = useEffectEvent((request: Request) => {
    waiting.current = request;
    if (hasOverlay) return;
    if (isAtTabs) act();
    else navigation.dispatch(StackActions.popToTop());
  });

  useEffect(() => onRequest((request) => receive(request)), []);
  useEffect(() => {
    if (isAtTabs && !hasOverlay) act();
  }, [isAtTabs, hasOverlay]);
  return null;
}
