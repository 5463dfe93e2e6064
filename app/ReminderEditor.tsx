import { t } from '@lingui/core/macro';

import { Heading } from '@/components/base/AppText';
import { PanelList } from '@/components/base/PanelList';
import { EditorFrame } from '@/components/form/EditorFrame';
import { NextDueLine } from '@/components/reminders/NextDueLine';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { ServiceRow } from '@/components/service-book/ServiceRow';
import { useReminderEditor } from '@/hooks/editors/useReminderEditor';
import type { ScreenProps } from '@/utils/routes';

/** The rest are in the service history. */
const SERVICES_SHOWN = 3;

export function ReminderEditor({ route }: ScreenProps<'Reminder'>) {
  const { id } = route.params;
  const { editor, rules, context, services } = useReminderEditor(id);
  const isNew = id === undefined;
  return (
    <EditorFrame
      title={isNew ? t`New reminder` : t`Edit reminder`}
      editor={editor}
      aboveSave={<NextDueLine rules={rules} context={context} />}
    >
      <ReminderFields isNew={isNew} />
      {services.length > 0 && (
        <>
          <Heading>{t`Latest services`}</Heading>
          <PanelList>
            {services.slice(0, SERVICES_SHOWN).map((service) => (
              <ServiceRow key={service.id} service={service} readings={context} />
            ))}
          </PanelList>
        </>
      )}
    </EditorFrame>
  );
}
