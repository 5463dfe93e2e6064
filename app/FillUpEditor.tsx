import { t } from '@lingui/core/macro';

import { FillUpFields } from '@/components/fill-ups/FillUpFields';
import { LiveLine } from '@/components/fill-ups/LiveLine';
import { EditorFrame } from '@/components/form/EditorFrame';
import { Leave, useVehicleAtOpening } from '@/components/shell/VehicleScreen';
import { ChangeVehicleButton } from '@/components/vehicles/ChangeVehicleButton';
import { LogbookProvider, useLogbook } from '@/contexts/LogbookContext';
import { byId } from '@/domain/log/records';
import { useFillUpEditor } from '@/hooks/editors/useFillUpEditor';
import { useVehicleName } from '@/hooks/log/useVehicleName';
import type { ScreenProps } from '@/utils/routes';

function Editor({ id, onChangeVehicle }: { id: string | undefined; onChangeVehicle(vehicleId: string): void }) {
  const { vehicle } = useLogbook();
  const { editor, rules, changeVehicle } = useFillUpEditor(id, onChangeVehicle);
  return (
    <EditorFrame
      title={rules.isNew ? t`New fill-up` : t`Edit fill-up`}
      subtitle={useVehicleName(vehicle.id)}
      action={<ChangeVehicleButton vehicleId={vehicle.id} onChange={changeVehicle} />}
      editor={editor}
      aboveSave={<LiveLine rules={rules} />}
    >
      <FillUpFields rules={rules} onChangeVehicle={changeVehicle} />
    </EditorFrame>
  );
}

/** It starts on a stored fill-up's own vehicle, whichever is active. */
export function FillUpEditor({ route: { params } }: ScreenProps<'FillUp'>) {
  const [vehicleId, setVehicleId] = useVehicleAtOpening(({ fillUps }) => byId(fillUps, params.id)?.vehicleId);
  return (
    <LogbookProvider vehicleId={vehicleId} fallback={<Leave />}>
      <Editor id={params.id} onChangeVehicle={setVehicleId} />
    </LogbookProvider>
  );
}
