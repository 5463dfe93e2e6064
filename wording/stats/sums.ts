import type { StopWithReading } from '@/domain/log/stops';
import { subtract, type Exact } from '@/domain/numbers/decimal';
import { ratio } from '@/domain/numbers/ratio';
import {
  ECONOMY_PARTS,
  METRIC_SIZE,
  type EconomyUnit,
  type FuelUse,
  type Unit,
  type Units,
} from '@/domain/numbers/units';
import type { Formats } from '@/utils/formats';

/** "12,600 − 10,000 = 2,600 km" */
export function distanceSum(from: StopWithReading, to: StopWithReading, formats: Formats): string {
  const answer = ([high, low]: readonly [Exact, Exact]) => formats.distance(subtract(high, low));
  const readings = [to.odometer, from.odometer] as const;
  return `${formats.operands(readings, answer).join(' − ')} = ${answer(readings)}`;
}

/** "168.30 ÷ 1,400 = $0.120" */
export function costPerDistanceSum({ cost, distance }: { cost: Exact; distance: Exact }, formats: Formats): string {
  const answer = ([length]: readonly [Exact]) => formats.costPerDistance(ratio(cost, length));
  return `${formats.moneyOperand(cost)} ÷ ${formats.operands([distance], answer)[0]} = ${answer([distance])}`;
}

/** An economy as a sum to key into a calculator, such as "100 × 30 ÷ 500 = 6.0 L/100km". */
export function economySum(fuelUse: FuelUse, units: Units, unit: EconomyUnit, formats: Formats): string {
  function term(amount: string, from: Unit, to: Unit): string {
    if (from === to) return amount;
    const step = (sign: string, of: Unit) => {
      const { text } = METRIC_SIZE[of];
      return text === '1' ? '' : ` ${sign} ${formats.digits(text)}`;
    };
    return `(${amount}${step('×', from)}${step('÷', to)})`;
  }
  const parts = ECONOMY_PARTS[unit];
  const amounts = formats.operands(
    [fuelUse.distance, fuelUse.volume],
    ([distance, volume]) => formats.economy({ distance, volume }, unit).value,
  );
  const distance = term(amounts[0], units.distanceUnit, parts.distanceUnit);
  const volume = term(amounts[1], units.volumeUnit, parts.volumeUnit);
  const sum = parts.lowerIsBetter ? `${formats.digits('100')} × ${volume} ÷ ${distance}` : `${distance} ÷ ${volume}`;
  return `${sum} = ${formats.economy(fuelUse, unit).text}`;
}
