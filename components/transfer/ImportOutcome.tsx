import { plural, t } from '@lingui/core/macro';

import { Detail, Heading } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { haveSameUnits } from '@/services/domain/conversion';
import { spendOn } from '@/services/domain/fuel';
import type { Vehicle } from '@/services/domain/records';
import type { Units } from '@/services/domain/units';
import type { VehicleResult } from '@/services/transfer/import/previewVehicle';
import type { Noun } from '@/utils/counts';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS, unitsText } from '@/utils/labels';
import { dotted } from '@/utils/text';

const COUNTS = {
  unpriced: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up without a price`, other: `${n} fill-ups without a price` }),
  held: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up already in your log`, other: `${n} fill-ups already in your log` }),
  repeats: (count: number, n: string) => plural(count, { one: `${n} repeat skipped`, other: `${n} repeats skipped` }),
  marked: (count: number, n: string) =>
    plural(count, {
      one: `${n} fill-up in your log will be marked as following a missed one`,
      other: `${n} fill-ups in your log will be marked as following a missed one`,
    }),
  toCheck: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up to check afterwards`, other: `${n} fill-ups to check afterwards` }),
};

interface Props {
  vehicle: Vehicle;
  result: VehicleResult;
  fileUnits: Units | null;
  formats: Formats;
}

/** What one vehicle gains, with no count of zero. */
export function ImportOutcome({ vehicle, result, fileUnits, formats }: Props) {
  const { fillUps, services, repeats, alreadyHeld, changed, updated, toCheck, figures } = result;
  const [first, last] = [fillUps[0], fillUps[fillUps.length - 1]];
  const some = (count: number, noun: Noun) => count > 0 && formats.count(count, noun);
  const say = (count: number, what: keyof typeof COUNTS) => count > 0 && COUNTS[what](count, formats.integer(count));
  const marked = updated.length - changed.filter(({ keep }) => keep === 'file').length;
  const spend = spendOn(fillUps);
  const isWholeLog = !!first && figures.totals.spend === spend && alreadyHeld + changed.length === 0;
  const average = isWholeLog && (figures.lifetime ?? figures.estimate);
  const lines = [
    first &&
      (first.date === last!.date
        ? formats.date(first.date)
        : t`${{ firstDate: formats.date(first.date) }} to ${{ lastDate: formats.date(last!.date) }}`),
    dotted(
      some(fillUps.filter(({ isPartial }) => isPartial).length, 'partial'),
      say(fillUps.filter(({ totalCost }) => totalCost === null).length, 'unpriced'),
      some(services.length, 'service'),
    ),
    dotted(say(alreadyHeld, 'held'), say(repeats, 'repeats')),
    say(marked, 'marked'),
    fileUnits && !haveSameUnits(fileUnits, vehicle)
      ? t`Converted from ${{ fileUnits: unitsText(fileUnits) }} to ${{ units: unitsText(vehicle) }}`
      : t`In ${{ units: unitsText(vehicle) }}`,
  ];
  return (
    <>
      <Heading testID="import-count" size="lg">
        {first
          ? formats.count(fillUps.length, 'fill-up')
          : alreadyHeld + changed.length > 0
            ? t`Nothing new`
            : t`No row can be imported`}
      </Heading>
      <Detail>{lines.filter(Boolean).join('\n')}</Detail>
      {toCheck > 0 && (
        <Detail tone="caution" weight="semibold">
          {say(toCheck, 'toCheck')}
        </Detail>
      )}
      <Summaries>
        {average && (
          <Summary
            testID="import-average"
            label={figures.lifetime ? t`Economy` : t`Estimated economy`}
            value={formats.economy(average, vehicle.economyUnit).value}
            unit={UNIT_LABELS[vehicle.economyUnit]}
          />
        )}
        {spend !== null && <Summary testID="import-spend" label={t`Spent on these`} value={formats.money(spend)} />}
      </Summaries>
    </>
  );
}
