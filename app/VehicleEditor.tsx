import { EditorFrame } from '@/components/form/EditorFrame';
import { VehicleFields } from '@/components/vehicles/VehicleFields';
import { useVehicleEditor } from '@/hooks/useVehicleEditor';
import type { EditorProps } from '@/utils/routes';

export function VehicleEditor({ route }: EditorProps) {
  const editor = useVehicleEditor(route.params.id);
  return (
    <EditorFrame noun="vehicle" editor={editor}>
      <VehicleFields stored={editor.stored} />
    </EditorFrame>
  );
}
