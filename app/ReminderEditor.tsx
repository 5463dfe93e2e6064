import { EditorFrame } from '@/components/form/EditorFrame';
import { NextDueLine } from '@/components/reminders/NextDueLine';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { ServiceList } from '@/components/reminders/ServiceList';
import { useReminderEditor } from '@/hooks/useReminderEditor';
import { useVehicleName } from '@/hooks/useVehicleName';
import type { ScreenProps } from '@/utils/routes';

export function ReminderEditor({ route }: ScreenProps<'Reminder'>) {
  const { editor, rules, context, services } = useReminderEditor(route.params.id);
  const isNew = route.params.id === undefined;
  return (
    <EditorFrame
      title={isNew ? 'New reminder' : 'Edit reminder'}
      subtitle={useVehicleName()}
      editor={editor}
      aboveSave={<NextDueLine rules={rules} context={context} />}
    >
      <ReminderFields isNew={isNew} />
      <ServiceList services={services} readings={context} />
    </EditorFrame>
  );
}
