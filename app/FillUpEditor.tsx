import { t } from '@lingui/core/macro';

import { FillUpFields } from '@/components/fill-ups/FillUpFields';
import { LiveLine } from '@/components/fill-ups/LiveLine';
import { EditorFrame } from '@/components/form/EditorFrame';
import { SetVehicleContext } from '@/components/shell/VehicleScreen';
import { ChangeVehicleButton } from '@/components/vehicles/ChangeVehicleButton';
import { useLogbook } from '@/contexts/LogbookContext';
import { useProvided } from '@/contexts/provided';
import { useFillUpEditor } from '@/hooks/editors/useFillUpEditor';
import type { ScreenProps } from '@/utils/routes';

export function FillUpEditor({ route }: ScreenProps<'FillUp'>) {
  const { vehicle } = useLogbook();
  const { editor, rules, changeVehicle } = useFillUpEditor(route.params.id, useProvided(SetVehicleContext));
  return (
    <EditorFrame
      title={rules.isNew ? t`New fill-up` : t`Edit fill-up`}
      action={<ChangeVehicleButton vehicleId={vehicle.id} onChange={changeVehicle} />}
      editor={editor}
      aboveSave={<LiveLine rules={rules} />}
    >
      <FillUpFields rules={rules} onChangeVehicle={changeVehicle} />
    </EditorFrame>
  );
}
