import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { nameKey, type NameField } from '@/domain/log/names';
import { namesOf } from '@/services/store/derive';
import { changeFillUps } from '@/services/store/edits/fillUps';
import { shortName } from '@/utils/text';
import { readText } from '@/utils/typedFields';

import { useEditor } from './useEditor';

/** Changes a fuel's or a station's name on all of the vehicle's fill-ups that have it. */
export function useRenameEditor(field: NameField, key: string) {
  const { history, formats } = useLogbook();
  // Taken once, so that the editor stays as it is while it slides away.
  const [{ name, fillUps }] = useState(() => namesOf(history, field).find((named) => named.key === key)!);
  const editor = useEditor<{ name: string }, string>({
    rules: { defaults: { name }, read: (values, errorOn) => readText(values.name, 'name', errorOn('name'), name) },
    formats,
    async planSave(typed) {
      const joined = namesOf(history, field).find((other) => other.key !== key && other.key === nameKey(typed));
      const newName = joined?.name ?? typed;
      return {
        edit: changeFillUps(fillUps, { [field]: newName }),
        notice: t`Renamed to “${{ name: shortName(newName) }}”`,
      };
    },
  });
  return { editor, count: fillUps.length };
}
