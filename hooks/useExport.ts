import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useFromStore, useRecords } from '@/contexts/StoreContext';
import { yearOf } from '@/services/domain/days';
import { ofVehicle, type FillUp, type Service } from '@/services/domain/records';
import { isAnyLeftOut } from '@/services/store/unreadable';
import { exportFile } from '@/services/transfer/export/exportFile';
import { servicesFile } from '@/services/transfer/export/servicesFile';
import type { ExportScope } from '@/services/transfer/export/table';
import { today } from '@/utils/clock';
import { shownVehicleNames } from '@/utils/labels';

import { leftOutText } from './questions/backups';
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

const EVERYTHING = { vehicleId: null, year: null };

/** What can be exported, as choices, and the export itself. */
export function useExport() {
  const records = useRecords();
  const leftOut = useFromStore((store) => store.leftOut);
  const locale = useLocale();
  const notify = useNotify();
  const files = useFiles();
  const { run } = useOneAtATime();
  const [scope, setScope] = useState<ExportScope>(EVERYTHING);
  const available = (Object.keys(KINDS) as Kind[]).filter((one) => records[one].length > 0);
  const [kind, setKind] = useState(available[0] ?? 'fillUps');
  const { noun, subtitle, write } = KINDS[kind];
  const all: readonly (FillUp | Service)[] = records[kind];

  const named = [...shownVehicleNames(records.vehicles)].filter(([id]) => ofVehicle(all, id).length > 0);
  const rows = scope.vehicleId === null ? all : ofVehicle(all, scope.vehicleId);
  const logged = rows.map(({ date }) => yearOf(date));
  const years = [...new Set(logged)].sort().reverse();

  async function save(): Promise<void> {
    notify(null);
    await files
      .save(write(records, scope, locale.decimalMark, today()))
      .catch((error: unknown) =>
        notify({ tone: 'danger', text: "Couldn't save the spreadsheet — try again", detail: explainFailure(error) }),
      );
  }

  return {
    subtitle,
    kinds: available.map((one) => ({
      label: KINDS[one].label,
      isChosen: one === kind,
      onPress() {
        setKind(one);
        setScope(EVERYTHING);
      },
    })),
    vehicles: [[null, 'All vehicles'] as const, ...named].map(([vehicleId, label]) => ({
      label,
      isChosen: vehicleId === scope.vehicleId,
      onPress: () => setScope({ vehicleId, year: null }),
    })),
    years: [null, ...years].map((year) => ({
      label: year === null ? 'All years' : locale.year(year),
      isChosen: year === scope.year,
      onPress: () => setScope({ ...scope, year }),
    })),
    summary: `${locale.count(logged.filter((year) => scope.year === null || year === scope.year).length, noun)}, as a CSV file`,
    warning: isAnyLeftOut(leftOut) ? `It leaves out ${leftOutText(leftOut, locale)}.` : null,
    save: () => run(save),
  };
}
