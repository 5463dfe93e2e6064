import { t } from '@lingui/core/macro';

import { Button } from '@/components/base/Button';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { ALL_TIME } from '@/domain/figures/periods';
import { byId } from '@/domain/log/records';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { usePrint } from '@/hooks/transfer/usePrint';
import { today } from '@/utils/clock';

import { fuelReport } from './fuelReport';

/** `year` is the one in sight. If the log has others, it asks whether to print them all. */
export function PrintYearButton({ year, isOnlyYear }: { year: string; isOnlyYear: boolean }) {
  const logbook = useLogbook();
  const readings = useServiceReadings();
  const store = useStore();
  const { ask } = useOverlay();
  const print = usePrint();

  async function onPress(): Promise<void> {
    const answers = [
      { key: year, label: logbook.locale.year(year) },
      { key: ALL_TIME, label: t`All time` },
    ];
    const name = isOnlyYear
      ? year
      : await ask({
          title: t`Print report`,
          paragraphs: [{ text: t`The print dialog can also save a PDF.` }],
          answers,
        });
    const unit = byId(store.records.vehicles, logbook.vehicle.id)!.economyUnit;
    if (name !== null) print(fuelReport({ logbook, readings, name, unit }, today()));
  }
  return <Button label={t`Print report`} size="sm" onPress={() => void onPress()} />;
}
