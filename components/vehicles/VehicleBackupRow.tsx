import { t } from '@lingui/core/macro';

import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useSaveBackup } from '@/hooks/transfer/useSaveBackup';

export function VehicleBackupRow({ id }: { id: string }) {
  const saveBackup = useSaveBackup();
  const { run } = useOneAtATime();
  return (
    <PanelList>
      <MenuRow
        style={usePanelStyles().listRow}
        title={t`Save a backup of this vehicle`}
        detail={t`For a partner or a buyer. It doesn’t include your other vehicles.`}
        icon={<Icon name="share-outline" />}
        onPress={() => run(() => saveBackup(id))}
      />
    </PanelList>
  );
}
