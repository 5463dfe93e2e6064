import { t } from '@lingui/core/macro';

import { Detail, Heading } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { computeFigures } from '@/domain/figures/figures';
import { haveSameUnits } from '@/domain/log/conversion';
import { spendOn } from '@/domain/log/fuel';
import type { Vehicle } from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import { countToCheck, type Meeting } from '@/domain/pairing/meeting';
import type { Noun } from '@/utils/counts';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { OUTCOME_COUNTS } from '@/wording/import/counts';
import { unitsText } from '@/wording/labels';

interface Props {
  vehicle: Vehicle;
  meeting: Meeting;
  repeats?: number;
  fileUnits: Units | null;
  formats: Formats;
}

/** What one vehicle gains, with no count of zero. */
export function MeetingOutcome({ vehicle, meeting, repeats = 0, fileUnits, formats }: Props) {
  const { added, same, gaining, alike, marked, history } = meeting;
  const { fillUps, services, reminders } = added;
  const days = fillUps.map(({ date }) => date).sort();
  const [first, last] = [days[0], days[days.length - 1]];
  const some = (count: number, noun: Noun) => count > 0 && formats.count(count, noun);
  const say = (count: number, what: keyof typeof OUTCOME_COUNTS) =>
    count > 0 && OUTCOME_COUNTS[what](count, formats.integer(count));
  const [spend, toCheck] = [spendOn(fillUps), countToCheck(meeting)];
  const figures = first && history.fillUps.length === fillUps.length ? computeFigures(history) : null;
  const average = figures && (figures.lifetime ?? figures.estimate);
  const headline =
    some(fillUps.length, 'fill-up') || some(services.length, 'service') || some(reminders.length, 'reminder');
  const lines = [
    first &&
      (first === last
        ? formats.date(first)
        : t`${{ firstDate: formats.date(first) }} to ${{ lastDate: formats.date(last!) }}`),
    dotted(
      some(fillUps.filter(({ isPartial }) => isPartial).length, 'partial'),
      say(fillUps.filter(({ totalCost }) => totalCost === null).length, 'unpriced'),
      first && some(services.length, 'service'),
      (first || services.length > 0) && some(reminders.length, 'reminder'),
    ),
    dotted(say(same.filter(({ mine }) => 'volume' in mine).length, 'held'), say(repeats, 'repeats')),
    say(gaining, 'gaining'),
    say(marked, 'marked'),
    fileUnits && !haveSameUnits(fileUnits, vehicle)
      ? t`Converted from ${{ fileUnits: unitsText(fileUnits) }} to ${{ units: unitsText(vehicle) }}`
      : t`In ${{ units: unitsText(vehicle) }}`,
  ];
  return (
    <>
      <Heading testID="import-count" size="lg">
        {headline ||
          (gaining + alike.length > 0 ? t`No new records` : same.length > 0 ? t`Nothing new` : t`Nothing to add`)}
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
        {spend !== null && <Summary testID="import-spend" label={t`Their total cost`} value={formats.money(spend)} />}
      </Summaries>
    </>
  );
}
