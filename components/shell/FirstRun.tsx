import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Detail } from '@/components/base/AppText';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { UnreadableLine } from '@/components/damage/UnreadableLine';
import { useInstall } from '@/hooks/shell/useInstall';
import { useDataActions } from '@/hooks/transfer/useDataActions';
import { importableFiles } from '@/wording/labels';

/** Every tab, until there is a vehicle. */
export function FirstRun() {
  const navigation = useNavigation();
  const { busyWith, importFile, restoreBackup } = useDataActions();
  const install = useInstall();
  const addVehicle = { label: t`Add vehicle`, onPress: () => navigation.navigate('Vehicle', {}) };
  const installing = install && { label: t`Install`, onPress: install.start };
  const [first, second] = install?.isUrgent ? [installing!, addVehicle] : [addVehicle, installing];
  return (
    <EmptyState
      icon="speedometer-outline"
      title={t`Start with your vehicle`}
      text={t`Log each fill-up and see your true fuel economy, costs and service reminders. It all stays on this device.`}
      action={first}
    >
      {install?.isUrgent && <Detail style={layout.centredText}>{install.why}</Detail>}
      {second && <Button {...second} />}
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
