import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useFromStore, useRecords } from '@/contexts/StoreContext';
import { yearOf } from '@/services/domain/days';
import { ofVehicle, type FillUp, type Service } from '@/services/domain/records';
import { isAnyLeftOut } from '@/services/store/unreadable';
import { exportFile } from '@/services/transfer/export/exportFile';
import { servicesFile } from '@/services/transfer/export/servicesFile';
import { isInScope } from '@/services/transfer/export/table';
import { today } from '@/utils/clock';
import { shownVehicleNames } from '@/utils/labels';

import { leftOutText } from './questions/backups';
import { useExportPeriod } from './useExportPeriod';
import { useFiles } from './useFiles';
import { useOneAtATime } from './useOneAtATime';
import { explainFailure } from './useWrites';

const KINDS = {
  fillUps: { label: 'Fill-ups', noun: 'fill-up', subtitle: 'Each fill-up, with its tank’s economy', write: exportFile },
  services: {
    label: 'Service history',
    noun: 'service',
    subtitle: 'What was done, and what it cost',
    write: servicesFile,
  },
};
type Kind = keyof typeof KINDS;

/** What can be exported, as choices, and the export itself. */
export function useExport() {
  const records = useRecords();
  const leftOut = useFromStore((store) => store.leftOut);
  const locale = useLocale();
  const notify = useNotify();
  const files = useFiles();
  const { run } = useOneAtATime();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const available = (Object.keys(KINDS) as Kind[]).filter((one) => records[one].length > 0);
  const [kind, setKind] = useState(available[0] ?? 'fillUps');
  const { noun, subtitle, write } = KINDS[kind];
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
    const file = write(records, scope, locale.decimalMark, today());
    const outcome = await files
      .save(file)
      .catch((error: unknown) =>
        notify({ tone: 'danger', text: "Couldn't save the spreadsheet — try again", detail: explainFailure(error) }),
      );
    // A share sheet does not say what became of the file.
    if (outcome)
      notify({ tone: 'good', text: outcome === 'saved' ? 'Spreadsheet saved' : 'Spreadsheet made', detail: file.name });
  }

  return {
    subtitle,
    kinds: available.map((one) => ({ label: KINDS[one].label, isChosen: one === kind, onPress: () => setKind(one) })),
    vehicles: [[null, 'All vehicles'] as const, ...named].map(([id, label]) => ({
      label,
      isChosen: id === vehicleId,
      onPress: () => setVehicleId(id),
    })),
    period,
    summary:
      period.problem ??
      (count > 0 ? `${locale.count(count, noun)}, as a CSV file` : 'Nothing to export for this choice'),
    warning: isAnyLeftOut(leftOut) ? `It leaves out ${leftOutText(leftOut, locale)}.` : null,
    canSave: count > 0,
    save: () => run(save),
  };
}
