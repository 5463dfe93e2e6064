import { Detail, Heading } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { haveSameUnits } from '@/services/domain/conversion';
import { spendOn } from '@/services/domain/fuel';
import type { Vehicle } from '@/services/domain/records';
import type { Units } from '@/services/domain/units';
import type { VehicleResult } from '@/services/transfer/import/previewVehicle';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/labels';
import { dotted } from '@/utils/text';

const unitsText = ({ distanceUnit, volumeUnit }: Units) =>
  `${UNIT_LABELS[distanceUnit]} and ${UNIT_LABELS[volumeUnit]}`;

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
  const some = (count: number, noun: string, rest = '') => count > 0 && `${formats.count(count, noun)}${rest}`;
  const marked = updated.length - changed.filter(({ keep }) => keep === 'file').length;
  const spend = spendOn(fillUps);
  const isWholeLog = !!first && figures.totals.spend === spend && alreadyHeld + changed.length === 0;
  const average = isWholeLog && (figures.lifetime ?? figures.estimate);
  const lines = [
    first &&
      (first.date === last!.date
        ? formats.date(first.date)
        : `${formats.date(first.date)} to ${formats.date(last!.date)}`),
    dotted(
      some(fillUps.filter(({ isPartial }) => isPartial).length, 'partial'),
      some(fillUps.filter(({ totalCost }) => totalCost === null).length, 'fill-up', ' without a price'),
      some(services.length, 'service'),
    ),
    dotted(some(alreadyHeld, 'fill-up', ' already in your log'), some(repeats, 'repeat', ' skipped')),
    some(marked, 'fill-up', ' in your log will be marked as following a missed one'),
    fileUnits && !haveSameUnits(fileUnits, vehicle)
      ? `Converted from ${unitsText(fileUnits)} to ${unitsText(vehicle)}`
      : `In ${unitsText(vehicle)}`,
  ];
  return (
    <>
      <Heading testID="import-count" size="lg">
        {first
          ? formats.count(fillUps.length, 'fill-up')
          : alreadyHeld + changed.length > 0
            ? 'Nothing new'
            : 'No row can be imported'}
      </Heading>
      <Detail>{lines.filter(Boolean).join('\n')}</Detail>
      {toCheck > 0 && (
        <Detail tone="caution" weight="semibold">{`${formats.count(toCheck, 'fill-up')} to check afterwards`}</Detail>
      )}
      <Summaries>
        {average && (
          <Summary
            testID="import-average"
            label={figures.lifetime ? 'Economy' : 'Estimated economy'}
            value={formats.economy(average, vehicle.economyUnit).value}
            unit={UNIT_LABELS[vehicle.economyUnit]}
          />
        )}
        {spend !== null && <Summary testID="import-spend" label="Spent on these" value={formats.money(spend)} />}
      </Summaries>
    </>
  );
}
