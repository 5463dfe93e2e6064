import { plural, t } from '@lingui/core/macro';

import { Panel } from '@/components/base/Panel';
import { EditorFrame } from '@/components/form/EditorFrame';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/contexts/LocaleContext';
import { useRenameEditor } from '@/hooks/editors/useRenameEditor';
import type { ScreenProps } from '@/utils/routes';
import { NAME_LABELS } from '@/wording/labels';

export function RenameEditor({ route: { params } }: ScreenProps<'Rename'>) {
  const { editor, count } = useRenameEditor(params.field, params.key);
  const n = useLocale().integer(count);
  const helper = plural(count, {
    one: `This changes ${n} fill-up. To merge two, give them the same name.`,
    other: `This changes ${n} fill-ups. To merge two, give them the same name.`,
  });
  return (
    <EditorFrame title={t`Rename`} editor={editor}>
      <Panel>
        <TextField name="name" label={NAME_LABELS[params.field]} helper={helper} autoFocus />
      </Panel>
    </EditorFrame>
  );
}
