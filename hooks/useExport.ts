import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useFromStore, useRecords } from '@/contexts/StoreContext';
import { yearOf } from '@/services/domain/days';
import { ofVehicle } from '@/services/domain/records';
import { isAnyLeftOut } from '@/services/store/unreadable';
import { exportFile, type ExportScope } from '@/services/transfer/export/exportFile';
import { today } from '@/utils/clock';
import { shownVehicleNames } from '@/utils/labels';

import { leftOutText } from './questions/backups';
import { useFiles } from './useFiles';
import { useOneAtATime } from './useOneAtATime';
import { explainFailure } from './useWrites';

/** What can be exported, as choices, and the export itself. */
export function useExport() {
  const records = useRecords();
  const leftOut = useFromStore((store) => store.leftOut);
  const locale = useLocale();
  const notify = useNotify();
  const files = useFiles();
  const { run } = useOneAtATime();
  const [scope, setScope] = useState<ExportScope>({ vehicleId: null, year: null });

  const named = [...shownVehicleNames(records.vehicles)].filter(([id]) => ofVehicle(records.fillUps, id).length > 0);
  const fillUps = scope.vehicleId === null ? records.fillUps : ofVehicle(records.fillUps, scope.vehicleId);
  const logged = fillUps.map(({ date }) => yearOf(date));
  const years = [...new Set(logged)].sort().reverse();

  async function save(): Promise<void> {
    notify(null);
    await files
      .save(exportFile(records, scope, locale.decimalMark, today()))
      .catch((error: unknown) =>
        notify({ tone: 'danger', text: "Couldn't save the spreadsheet — try again", detail: explainFailure(error) }),
      );
  }

  return {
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
    summary: `${locale.count(logged.filter((year) => scope.year === null || year === scope.year).length, 'fill-up')}, as a CSV file`,
    warning: isAnyLeftOut(leftOut) ? `It leaves out ${leftOutText(leftOut, locale)}.` : null,
    save: () => run(save),
  };
}
