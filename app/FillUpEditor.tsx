import { FillUpFields } from '@/components/fill-ups/FillUpFields';
import { LiveLine } from '@/components/fill-ups/LiveLine';
import { EditorFrame } from '@/components/form/EditorFrame';
import { useFillUpEditor } from '@/hooks/useFillUpEditor';
import type { EditorProps } from '@/utils/routes';

export function FillUpEditor({ route }: EditorProps) {
  const editor = useFillUpEditor(route.params.id);
  const { stored, others, rules } = editor;
  return (
    <EditorFrame noun="fill-up" editor={editor} aboveSave={<LiveLine rules={rules} others={others} />}>
      <FillUpFields stored={stored} others={others} rules={rules} />
    </EditorFrame>
  );
}
