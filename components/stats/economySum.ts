import type { Exact } from '@/services/domain/decimal';
import {
  ECONOMY_PARTS,
  METRIC_SIZE,
  type EconomyUnit,
  type FuelUse,
  type Unit,
  type Units,
} from '@/services/domain/units';
import type { Formats } from '@/utils/formats';

/** An economy as a sum to key into a calculator, such as "100 × 30 ÷ 500 = 6.0 L/100km". */
export function economySum(fuelUse: FuelUse, units: Units, unit: EconomyUnit, formats: Formats): string {
  function term(amount: Exact, from: Unit, to: Unit): string {
    if (from === to) return formats.operand(amount);
    const step = (sign: string, of: Unit) => {
      const { text } = METRIC_SIZE[of];
      return text === '1' ? '' : ` ${sign} ${formats.digits(text)}`;
    };
    return `(${formats.operand(amount)}${step('×', from)}${step('÷', to)})`;
  }
  const parts = ECONOMY_PARTS[unit];
  const distance = term(fuelUse.distance, units.distanceUnit, parts.distanceUnit);
  const volume = term(fuelUse.volume, units.volumeUnit, parts.volumeUnit);
  const sum = parts.lowerIsBetter ? `${formats.digits('100')} × ${volume} ÷ ${distance}` : `${distance} ÷ ${volume}`;
  return `${sum} = ${formats.economy(fuelUse, unit).text}`;
}
