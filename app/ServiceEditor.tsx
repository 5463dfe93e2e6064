import { t } from '@lingui/core/macro';

import { EditorFrame } from '@/components/form/EditorFrame';
import { RestartLine } from '@/components/service-book/RestartLine';
import { ServiceFields } from '@/components/service-book/ServiceFields';
import { useServiceEditor } from '@/hooks/editors/useServiceEditor';
import type { ScreenProps } from '@/utils/routes';

export function ServiceEditor({ route }: ScreenProps<'Service'>) {
  const { id } = route.params;
  const { editor, rules, reminders, context } = useServiceEditor(id);
  const isNew = id === undefined;
  return (
    <EditorFrame
      title={isNew ? t`Service or cost` : t`Edit service`}
      editor={editor}
      aboveSave={<RestartLine rules={rules} reminders={reminders} context={context} />}
    >
      <ServiceFields rules={rules} reminders={reminders} isNew={isNew} />
    </EditorFrame>
  );
}
