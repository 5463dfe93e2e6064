import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { FillUpFields } from '@/components/fill-ups/FillUpFields';
import { LiveLine } from '@/components/fill-ups/LiveLine';
import { EditorFrame } from '@/components/form/EditorFrame';
import { SetVehicleContext } from '@/components/shell/VehicleScreen';
import { ChangeVehicleButton } from '@/components/vehicles/ChangeVehicleButton';
import { useLogbook } from '@/contexts/LogbookContext';
import { useProvided } from '@/contexts/provided';
import { useFillUpEditor } from '@/hooks/editors/useFillUpEditor';
import type { ScreenProps } from '@/utils/routes';
import { clip } from '@/utils/text';

export function FillUpEditor({ route }: ScreenProps<'FillUp'>) {
  const { vehicle } = useLogbook();
  const { editor, rules, changeVehicle } = useFillUpEditor(route.params.id, useProvided(SetVehicleContext));
  // The last fuel is filled in, and must not be stored unseen.
  const fuel = useWatch({ control: editor.form.control, name: 'fuel' });
  return (
    <EditorFrame
      detail={clip(fuel.trim(), 20)}
      title={rules.isNew ? t`New fill-up` : t`Edit fill-up`}
      action={<ChangeVehicleButton vehicleId={vehicle.id} onChange={changeVehicle} />}
      editor={editor}
      aboveSave={<LiveLine rules={rules} />}
    >
      <FillUpFields rules={rules} onChangeVehicle={changeVehicle} />
    </EditorFrame>
  );
}
