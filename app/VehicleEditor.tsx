import { t } from '@lingui/core/macro';

import { EditorFrame } from '@/components/form/EditorFrame';
import { VehicleBackupRow } from '@/components/vehicles/VehicleBackupRow';
import { VehicleFields } from '@/components/vehicles/VehicleFields';
import { useVehicleEditor } from '@/hooks/editors/useVehicleEditor';
import type { ScreenProps } from '@/utils/routes';

export function VehicleEditor({ route }: ScreenProps<'Vehicle'>) {
  const { editor, stored } = useVehicleEditor(route.params.id);
  return (
    <EditorFrame title={route.params.id ? t`Edit vehicle` : t`New vehicle`} editor={editor}>
      <VehicleFields stored={stored} />
      {stored && <VehicleBackupRow id={stored.id} />}
    </EditorFrame>
  );
}
