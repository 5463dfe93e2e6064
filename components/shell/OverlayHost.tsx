import { type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/base/Dialog';
import { layout } from '@/components/base/layout';
import { Sheet } from '@/components/gestures';
import { LogbookProvider } from '@/contexts/LogbookContext';
import { useOverlay, useShownOverlay } from '@/contexts/OverlayContext';

/** Draws the open dialog or sheet over the app, and hides the app from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren) {
  const shown = useShownOverlay();
  const { closeSheet } = useOverlay();
  return (
    <>
      {/* Not collapsable, or Android would rebuild the screens' parent each time it is hidden. */}
      <View aria-hidden={shown !== null} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {shown?.kind === 'dialog' && (
        <Dialog key={shown.question.title} question={shown.question} settle={shown.settle} />
      )}
      {shown?.kind === 'sheet' && (
        <Sheet title={shown.title} onClose={closeSheet}>
          <LogbookProvider fallback={shown.content}>{shown.content}</LogbookProvider>
        </Sheet>
      )}
    </>
  );
}
