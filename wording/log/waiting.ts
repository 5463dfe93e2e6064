import { plural, t } from '@lingui/core/macro';

import { openTankOf } from '@/domain/log/openTank';
import type { Logbook } from '@/services/store/derive';
import { sentences } from '@/utils/text';
import { bringsEstimate } from '@/wording/stats/stat';

export function waitingText(logbook: Logbook): [title: string, detail: string] | null {
  const { history, figures, formats } = logbook;
  const { estimate, estimateLeads, fillUpsToEstimate } = figures;
  const twoTanks = t`Two full tanks give an exact figure.`;
  if (estimate && estimateLeads) {
    const title = t`Estimated from ${{ distanceOnVolume: formats.fuelUse(estimate) }}`;
    return [title, history.baseline ? t`One more full tank gives an exact figure.` : twoTanks];
  }
  const estimateAhead = fillUpsToEstimate && bringsEstimate(fillUpsToEstimate, logbook);
  const open = openTankOf(history);
  if (open) {
    const [distance, volume] = [formats.distance(open.distance), formats.volume(open.volume)];
    const [count, n] = [open.fillUpCount, formats.integer(open.fillUpCount)];
    const detail = open.areAllPartial
      ? plural(count, {
          one: `${n} partial waiting. Economy shows at the next full tank.`,
          other: `${n} partials waiting. Economy shows at the next full tank.`,
        })
      : plural(count, {
          one: `${n} fill-up waiting. Economy shows at the next full tank with a reading.`,
          other: `${n} fill-ups waiting. Economy shows at the next full tank with a reading.`,
        });
    return [
      open.distance > 0 ? t`${distance} and ${volume} so far` : t`${volume} so far`,
      sentences(detail, estimateAhead),
    ];
  }
  if (estimateAhead) return [estimateAhead, history.baseline ? t`If it is full, you get an exact figure.` : twoTanks];
  if (history.baseline || history.stops.length === 0) return null;
  return history.readings.length === 0
    ? [t`Economy needs the odometer`, t`It is measured between two full tanks that have a reading.`]
    : [t`Economy starts again at the next full tank`, t`The tank with the missed fill-up is left out.`];
}
