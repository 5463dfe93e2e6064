import { t } from '@lingui/core/macro';

import { Detail, Heading } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { haveSameUnits } from '@/domain/log/conversion';
import { spendOn } from '@/domain/log/fuel';
import type { Vehicle } from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import type { VehicleResult } from '@/services/transfer/import/meeting/meetLog';
import type { Noun } from '@/utils/counts';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { OUTCOME_COUNTS } from '@/wording/import/counts';
import { unitsText } from '@/wording/labels';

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
  const say = (count: number, what: keyof typeof OUTCOME_COUNTS) =>
    count > 0 && OUTCOME_COUNTS[what](count, formats.integer(count));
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
