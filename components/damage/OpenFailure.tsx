import { t } from '@lingui/core/macro';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { useRecovery } from '@/hooks/recovery/useRecovery';
import type { FailedOpening } from '@/hooks/shell/useOpenedStore';
import { causeOf } from '@/services/storage/failures';
import { explainFailedOpening } from '@/wording/failures';

import { RecoveryPreview } from './RecoveryPreview';

/** Blocks the app while its database cannot be used. */
export function OpenFailure({ error, retry }: FailedOpening) {
  const { busyWith, recovery, finish, cancel, lead, others } = useRecovery(retry);
  if (recovery) return <RecoveryPreview {...recovery} busyWith={busyWith} onRecover={finish} onCancel={cancel} />;
  const again = { label: t`Retry`, onPress: () => !busyWith && retry() };
  const [first, ...rest] = causeOf(error) === 'damaged' ? [lead, ...others, again] : [again];
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon="alert-circle-outline"
        title={t`Couldn't open your log`}
        text={explainFailedOpening(error)}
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
