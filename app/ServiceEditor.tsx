import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { EditorFrame } from '@/components/form/EditorFrame';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { useServiceEditor } from '@/hooks/useServiceEditor';
import type { ScreenProps } from '@/utils/routes';
import { shortName } from '@/utils/text';

export function ServiceEditor({ route }: ScreenProps<'Service'>) {
  const { editor, reminder } = useServiceEditor(route.params.id);
  const { formats } = useLogbook();
  return (
    <EditorFrame title="Edit service" subtitle={shortName(reminder.title)} editor={editor}>
      <Panel>
        <DateField name="date" label="Date" />
        <TextField name="odometer" label="Odometer" inputMode="decimal" unit={formats.distanceUnit} />
        <TextField name="note" label="Note" placeholder="Optional" multiline />
      </Panel>
    </EditorFrame>
  );
}
