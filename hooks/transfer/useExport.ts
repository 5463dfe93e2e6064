import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useFromStore, useRecords } from '@/contexts/StoreContext';
import { ofVehicle, type FillUp, type Service } from '@/domain/log/records';
import { yearOf } from '@/domain/numbers/days';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { isAnyLeftOut } from '@/services/store/checkStored';
import { isInScope } from '@/services/transfer/export/csv';
import { exportFile } from '@/services/transfer/export/exportFile';
import { servicesFile } from '@/services/transfer/export/servicesFile';
import { today } from '@/utils/clock';
import { translated } from '@/utils/translated';
import { shownVehicleNames } from '@/utils/vehicleNames';
import { explainFailure } from '@/wording/failures';
import { leftOutText } from '@/wording/questions/backups';

import { useExportPeriod } from './useExportPeriod';
import { useFiles } from './useFiles';

const WRITERS = { fillUps: exportFile, services: servicesFile };
type Kind = keyof typeof WRITERS;

const LABELS = translated({ fillUps: msg`Fill-ups`, services: msg`Service history` });
const SUBTITLES = translated({
  fillUps: msg`Each fill-up, with its tank’s economy`,
  services: msg`What was done, and what it cost`,
});

/** What can be exported, as choices, and the export itself. */
export function useExport() {
  const records = useRecords();
  const leftOut = useFromStore((store) => store.leftOut);
  const locale = useLocale();
  const notify = useNotify();
  const files = useFiles();
  const { run } = useOneAtATime();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const available = (Object.keys(WRITERS) as Kind[]).filter((one) => records[one].length > 0);
  const [kind, setKind] = useState(available[0] ?? 'fillUps');
  const all: readonly (FillUp | Service)[] = records[kind];

  const named = [...shownVehicleNames(records.vehicles)].filter(
    ([id]) => id === vehicleId || ofVehicle(all, id).length > 0,
  );
  const rows = vehicleId === null ? all : ofVehicle(all, vehicleId);
  const period = useExportPeriod(rows.map(({ date }) => yearOf(date)));
  const scope = { vehicleId, dates: period.dates };
  const count = period.problem ? 0 : rows.filter((row) => isInScope(row, scope)).length;

  async function save(): Promise<void> {
    notify(null);
    const file = WRITERS[kind](records, scope, locale.decimalSeparator, today());
    const outcome = await files
      .save(file)
      .catch((error: unknown) =>
        notify({ tone: 'danger', text: t`Couldn't save the spreadsheet — try again`, detail: explainFailure(error) }),
      );
    // A share sheet does not say what became of the file.
    if (outcome)
      notify({
        tone: 'good',
        text: outcome === 'saved' ? t`Spreadsheet saved` : t`Spreadsheet created`,
        detail: file.name,
      });
  }

  return {
    subtitle: SUBTITLES[kind],
    kinds: available.map((one) => ({ label: LABELS[one], isChosen: one === kind, onPress: () => setKind(one) })),
    vehicles: [[null, t`All vehicles`] as const, ...named].map(([id, label]) => ({
      label,
      isChosen: id === vehicleId,
      onPress: () => setVehicleId(id),
    })),
    period,
    summary:
      period.problem ??
      (count > 0
        ? t`${{ records: locale.count(count, kind === 'fillUps' ? 'fill-up' : 'service') }}, as a CSV file`
        : t`Nothing to export with these choices`),
    warning: isAnyLeftOut(leftOut)
      ? t`It leaves out ${{ records: leftOutText(leftOut, locale) }} that can’t be read.`
      : null,
    canSave: count > 0,
    save: () => run(save),
  };
}
