import { useNavigation } from '@react-navigation/native';

import { Detail } from '@/components/base/AppText';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { UnreadableLine } from '@/components/damage/UnreadableLine';
import { useDataActions } from '@/hooks/useDataActions';
import { APPS_UNDERSTOOD } from '@/utils/labels';

/** Every tab, until there is a vehicle. */
export function FirstRun() {
  const navigation = useNavigation();
  const { busyWith, importFile, restoreBackup } = useDataActions();
  return (
    <EmptyState
      icon="speedometer-outline"
      title="Start with your vehicle"
      text="Log each fill-up and see your true fuel economy, costs and service reminders. It all stays on this device."
      action={{ label: 'Add vehicle', onPress: () => navigation.navigate('Vehicle', {}) }}
    >
      <Button label="Import a file" look="plain" onPress={importFile} />
      <Detail tone="muted" style={layout.centredText}>
        A spreadsheet, or an export from {APPS_UNDERSTOOD}
      </Detail>
      <Button label="Restore backup" look="plain" onPress={restoreBackup} />
      <Busy text={busyWith} />
      <UnreadableLine />
    </EmptyState>
  );
}
