import { EditorFrame } from '@/components/form/EditorFrame';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { useReminderEditor } from '@/hooks/useReminderEditor';
import type { EditorProps } from '@/utils/routes';

export function ReminderEditor({ route }: EditorProps) {
  return (
    <EditorFrame noun="reminder" editor={useReminderEditor(route.params.id)}>
      <ReminderFields />
    </EditorFrame>
  );
}
