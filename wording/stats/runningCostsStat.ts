import { plural, t } from '@lingui/core/macro';

import { ALL_TIME } from '@/domain/figures/periods';
import { subtract, type Exact } from '@/domain/numbers/decimal';
import { plus, ratio } from '@/domain/numbers/ratio';
import { costOf, runningCosts, type RunningCosts } from '@/domain/service-book/runningCosts';
import type { Readings } from '@/domain/service-book/serviceReadings';
import { periodOf, type Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

import { bearsOnSpend } from './costStats';
import { perDistanceText, type AmountStat } from './stat';

export function perDistanceNotes({ perDistance, services: all }: RunningCosts, formats: Formats): string[] {
  const unit = formats.distanceUnit;
  if (!perDistance) return [t`The cost per ${unit} needs a full-to-full tank with a price.`];
  const { total, fuel, services, distance } = perDistance;
  const lengths = formats.operands([fuel.distance, distance], ([ofTanks, ofServices]) =>
    formats.costPerDistance(plus(ratio(fuel.cost, ofTanks), ratio(services, ofServices))),
  );
  const over = (cost: Exact, length: string) => `${formats.moneyOperand(cost)} ÷ ${length}`;
  const earlier = subtract(all, services);
  return [
    perDistance.isEstimate
      ? t`Per ${unit}, it is the estimated cost of fuel, plus the services divided by the distance driven.`
      : t`Per ${unit}, it is the cost of your tanks divided by their distance, plus the services divided by the distance driven.`,
    `${over(fuel.cost, lengths[0])} + ${over(services, lengths[1])} = ${formats.costPerDistance(total)}`,
    ...(perDistance.upTo
      ? [t`That distance runs to the service at ${{ reading: formats.distance(perDistance.upTo) }}.`]
      : []),
    ...(earlier > 0
      ? [t`Left out of that: ${{ amount: formats.money(earlier) }} of services from before your first reading.`]
      : []),
  ];
}

/** Null until a service has a cost. */
export function runningCostsStat(logbook: Logbook, readings: Readings): AmountStat | null {
  const { history, figures, doubts, formats } = logbook;
  if (!costOf(readings.services)) return null;
  const costs = runningCosts(periodOf(history, ALL_TIME), readings);
  const { total, fuel, services, serviceCount: count, perDistance } = costs;
  const [value, n] = [formats.money(total!), formats.integer(count)];
  const [fuelCost, serviceCost] = [formats.money(fuel), formats.money(services)];
  const { unpriced } = figures.totals;
  return {
    value,
    caption: dotted(
      perDistance && perDistanceText(perDistance.total, perDistance.isEstimate, formats),
      fuel > 0
        ? plural(count, { one: `fuel and ${n} service`, other: `fuel and ${n} services` })
        : formats.count(count, 'service'),
    ),
    doubt: doubts.all.find(bearsOnSpend),
    summary: plural(count, {
      one: `${fuelCost} of fuel, and ${serviceCost} for ${n} service`,
      other: `${fuelCost} of fuel, and ${serviceCost} for ${n} services`,
    }),
    sum: fuel > 0 ? `${formats.moneyOperand(fuel)} + ${formats.moneyOperand(services)} = ${value}` : null,
    notes: [
      ...(unpriced > 0 ? [t`Left out: ${{ fillUps: formats.count(unpriced, 'fill-up') }} with no price.`] : []),
      ...perDistanceNotes(costs, formats),
    ],
  };
}
