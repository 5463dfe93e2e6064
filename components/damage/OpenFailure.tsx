import { msg, t } from '@lingui/core/macro';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import type { FailedOpening } from '@/hooks/useOpenedStore';
import { useRecovery } from '@/hooks/useRecovery';
import { explainFailure } from '@/hooks/useWrites';
import { causeOf } from '@/services/storage/failures';
import { sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

const ADVICE = translated({
  newer: msg`It was saved by a newer version of Fuel Log, and has been left untouched. Update the app to open it.`,
  damaged: msg`Its file is damaged. Nothing has been deleted. A rescue starts from the newest earlier copy, and adds what can still be read.`,
  inUse: msg`Nothing has been deleted. Fuel Log runs in one browser tab at a time: close the other one, then retry.`,
  full: msg`The device is out of space. Nothing has been deleted: free some up, then retry.`,
});

/** Blocks the app while its database cannot be used. */
export function OpenFailure({ error, retry }: FailedOpening) {
  const { busyWith, lead, others } = useRecovery(retry);
  const cause = causeOf(error);
  const again = { label: t`Retry`, onPress: () => !busyWith && retry() };
  const [first, ...rest] = cause === 'damaged' ? [lead, ...others, again] : [again];
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon="alert-circle-outline"
        title={t`Couldn't open your log`}
        text={cause === 'unknown' ? sentences(t`Nothing has been deleted.`, explainFailure(error)) : ADVICE[cause]}
        action={first}
      >
        {rest.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Busy text={busyWith} />
      </EmptyState>
    </SafeAreaView>
  );
}
