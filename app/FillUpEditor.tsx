import { FillUpFields } from '@/components/fill-ups/FillUpFields';
import { LiveLine } from '@/components/fill-ups/LiveLine';
import { EditorFrame } from '@/components/form/EditorFrame';
import { useFillUpEditor } from '@/hooks/useFillUpEditor';
import { useVehicleName } from '@/hooks/useVehicleName';
import type { ScreenProps } from '@/utils/routes';

export function FillUpEditor({ route }: ScreenProps<'FillUp'>) {
  const { editor, rules } = useFillUpEditor(route.params.id);
  const title = rules.isNew ? 'New fill-up' : 'Edit fill-up';
  return (
    <EditorFrame title={title} subtitle={useVehicleName()} editor={editor} aboveSave={<LiveLine rules={rules} />}>
      <FillUpFields rules={rules} />
    </EditorFrame>
  );
}
