import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { EditorFrame } from '@/components/form/EditorFrame';
import { TextField } from '@/components/form/TextField';
import { VehicleScreen } from '@/components/shell/VehicleScreen';
import { useLogbook } from '@/contexts/LogbookContext';
import { useServiceEditor } from '@/hooks/useServiceEditor';
import { byId } from '@/services/domain/records';
import type { ScreenProps } from '@/utils/routes';
import { shortName } from '@/utils/text';

function Editor({ id }: { id: string }) {
  const { editor, reminder } = useServiceEditor(id);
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

export function ServiceEditor({ route: { params } }: ScreenProps<'Service'>) {
  return (
    <VehicleScreen
      ofRecord={({ reminders, services }) => byId(reminders, byId(services, params.id)?.reminderId)?.vehicleId}
    >
      <Editor id={params.id} />
    </VehicleScreen>
  );
}
