import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Detail } from '@/components/base/AppText';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { UnreadableLine } from '@/components/damage/UnreadableLine';
import { useDataActions } from '@/hooks/transfer/useDataActions';
import { importableFiles } from '@/wording/labels';

/** Every tab, until there is a vehicle. */
export function FirstRun() {
  const navigation = useNavigation();
  const { busyWith, importFile, restoreBackup } = useDataActions();
  return (
    <EmptyState
      icon="speedometer-outline"
      title={t`Start with your vehicle`}
      text={t`Log each fill-up and see your true fuel economy, costs and service reminders. It all stays on this device.`}
      action={{ label: t`Add vehicle`, onPress: () => navigation.navigate('Vehicle', {}) }}
    >
      <Button label={t`Import a file`} look="plain" onPress={importFile} />
      <Detail tone="muted" style={layout.centredText}>
        {importableFiles()}
      </Detail>
      <Button label={t`Restore backup`} look="plain" onPress={restoreBackup} />
      <Busy text={busyWith} />
      <UnreadableLine />
    </EmptyState>
  );
}
