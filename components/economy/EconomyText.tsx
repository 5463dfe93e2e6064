import { FittedText, type FittedTextProps } from '@/components/base/FittedText';
import { useEconomyUnit, useFromStore } from '@/contexts/StoreContext';
import type { EconomyUnit, FuelUse } from '@/domain/numbers/units';
import { withUnitsAttached } from '@/utils/attachedUnits';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/unitLabels';

/** Text in the chosen unit, to go inside a text component. A switch then renders only this, and not what is around it. */
export function InUnit({ children }: { children(unit: EconomyUnit): string }) {
  return withUnitsAttached(children(useEconomyUnit()));
}

export function UnitLabel() {
  return UNIT_LABELS[useEconomyUnit()];
}

export interface EconomyFigure {
  fuelUse: FuelUse;
  /** For a figure that includes tanks in doubt: what is left without them, or null if nothing is. */
  withoutDoubts?: FuelUse | null | undefined;
  /** Those of the vehicle that it is from. */
  formats: Formats;
}

/** Whether leaving out what is in doubt would change the figure as it is shown. Only then is it amber. */
export function useIsSwayedByDoubt({ fuelUse, withoutDoubts, formats }: EconomyFigure): boolean {
  return useFromStore((store) => {
    const shown = (some: FuelUse) => formats.economy(some, store.economyUnit()).value;
    return withoutDoubts ? shown(withoutDoubts) !== shown(fuelUse) : withoutDoubts === null;
  });
}

/** An economy's number, at a size that fits in every unit. */
export function EconomyValue(props: EconomyFigure & Omit<FittedTextProps, 'children' | 'longest'>) {
  const { fuelUse, withoutDoubts: _, formats, tone, ...text } = props;
  const isSwayed = useIsSwayedByDoubt(props);
  const valueIn = (unit: EconomyUnit) => formats.economy(fuelUse, unit).value;
  // The other two are always below UK MPG.
  const [one, other] = [valueIn('mpgUK'), valueIn('l100km')];
  return (
    <FittedText {...text} tone={isSwayed ? 'caution' : tone} longest={one.length > other.length ? one : other}>
      <InUnit>{valueIn}</InUnit>
    </FittedText>
  );
}
