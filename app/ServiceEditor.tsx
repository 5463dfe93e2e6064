import { t } from '@lingui/core/macro';

import { EditorFrame } from '@/components/form/EditorFrame';
import { RestartLine } from '@/components/service-book/RestartLine';
import { ServiceFields } from '@/components/service-book/ServiceFields';
import { VehicleScreen } from '@/components/shell/VehicleScreen';
import { useLogbook } from '@/contexts/LogbookContext';
import { byId } from '@/domain/log/records';
import { useServiceEditor } from '@/hooks/editors/useServiceEditor';
import { useVehicleName } from '@/hooks/log/useVehicleName';
import type { ScreenProps } from '@/utils/routes';

function Editor({ id }: { id: string | undefined }) {
  const { vehicle } = useLogbook();
  const { editor, rules, reminders, context } = useServiceEditor(id);
  const isNew = id === undefined;
  return (
    <EditorFrame
      title={isNew ? t`New service` : t`Edit service`}
      subtitle={useVehicleName(vehicle.id)}
      editor={editor}
      aboveSave={<RestartLine rules={rules} reminders={reminders} context={context} />}
    >
      <ServiceFields rules={rules} reminders={reminders} isNew={isNew} />
    </EditorFrame>
  );
}

export function ServiceEditor({ route: { params } }: ScreenProps<'Service'>) {
  return (
    <VehicleScreen ofRecord={({ services }) => byId(services, params.id)?.vehicleId}>
      <Editor id={params.id} />
    </VehicleScreen>
  );
}
