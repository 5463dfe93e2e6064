import { FittedText, type FittedTextProps } from '@/components/base/FittedText';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { EconomyUnit, FuelUse } from '@/domain/numbers/units';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/unitLabels';

/** Text in the chosen unit, to go inside a text component. A switch then renders only this, and not what is around it. */
export function InUnit({ children }: { children(unit: EconomyUnit): string }) {
  return children(useEconomyUnit());
}

export function UnitLabel() {
  return UNIT_LABELS[useEconomyUnit()];
}

interface Props extends Omit<FittedTextProps, 'children' | 'longest'> {
  fuelUse: FuelUse;
  /** Those of the vehicle that it is from. */
  formats: Formats;
}

/** An economy's number, at a size that fits in every unit. */
export function EconomyValue({ fuelUse, formats, ...text }: Props) {
  const valueIn = (unit: EconomyUnit) => formats.economy(fuelUse, unit).value;
  // The other two are always below UK MPG.
  const [one, other] = [valueIn('mpgUK'), valueIn('l100km')];
  return (
    <FittedText {...text} longest={one.length > other.length ? one : other}>
      <InUnit>{valueIn}</InUnit>
    </FittedText>
  );
}
