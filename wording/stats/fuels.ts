import { t } from '@lingui/core/macro';

import type { FuelFigures } from '@/domain/figures/fuels';
import { unitPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { PLACES, type Exact } from '@/domain/numbers/decimal';
import { ratio, times, type Ratio } from '@/domain/numbers/ratio';
import type { FuelUse } from '@/domain/numbers/units';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted, sentences, shortName } from '@/utils/text';

import { wayOf } from './stat';

/** How a fuel stands beside the one with the most distance. */
export function fuelVerdict(fuel: FuelFigures, main: FuelFigures, { vehicle, formats }: Logbook): string | null {
  const { difference, paysBelowShare } = fuel;
  if (!difference) return fuel.average ? null : t`No tank has run on it alone yet.`;
  const [name, otherName] = [shortName(fuel.name), shortName(main.name)];
  const [percent, unit] = [formats.percent(difference.percent), formats.distanceUnit];
  const plainly = {
    less: t`It used ${percent} less fuel per ${unit} than ${otherName}.`,
    more: t`It used ${percent} more fuel per ${unit} than ${otherName}.`,
    same: t`It used as much fuel per ${unit} as ${otherName}.`,
  }[wayOf(difference)];
  if (!paysBelowShare) return sentences(plainly, t`Your log shows no clear difference yet.`);
  if (!main.latestPrice) return plainly;
  const [price, otherPrice] = [
    formats.priceValue(times(main.latestPrice, paysBelowShare)),
    formats.priceValue(main.latestPrice),
  ];
  const pays =
    vehicle.volumeUnit === 'L'
      ? t`${name} pays below ${price} a litre while ${otherName} is ${otherPrice}.`
      : t`${name} pays below ${price} a gallon while ${otherName} is ${otherPrice}.`;
  return sentences(pays, plainly);
}

/** "30 ÷ 500 × 1.80 = $0.108" */
export function fuelCostSum({ volume, distance }: FuelUse, price: Ratio, { locale, formats }: Logbook): string {
  const answer = ([fuel, length]: readonly [Exact, Exact]) =>
    formats.costPerDistance(times(ratio(fuel, length), price));
  const [fuel, length] = formats.operands([volume, distance], answer);
  return `${fuel} ÷ ${length} × ${locale.number(price, PLACES, formats.moneyPlaces)} = ${answer([volume, distance])}`;
}

export function lastPaidText(fillUp: FillUp, formats: Formats): string {
  const text = t`Last paid ${{ price: formats.unitPrice(unitPriceOf(fillUp)!) }} on ${{ date: formats.date(fillUp.date) }}`;
  return dotted(text, fillUp.fuel && shortName(fillUp.fuel));
}
