import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { FuelUse } from '@/services/domain/units';
import { textScale, typeSize } from '@/theme';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/labels';

/** As wide in every unit, so that a switch rewraps no row and the list keeps its place. */
const leadWidth = () => 60 * Math.min(textScale(), 2.4);

/** With large text, a row's lead stands above the rest. */
export const isRowStacked = () => textScale() > 1.3;

/** The start of a row, where other lists have an icon. */
export function RowLead({ children }: PropsWithChildren) {
  return <View style={[styles.lead, { minWidth: leadWidth() }]}>{children}</View>;
}

/** An economy in a `RowLead`. `formats` are those of the vehicle that it is from. */
export function LeadEconomy({
  fuelUse,
  formats,
  isInDoubt,
}: {
  fuelUse: FuelUse;
  formats: Formats;
  isInDoubt: boolean;
}) {
  const unit = useEconomyUnit();
  const tone = isInDoubt ? 'caution' : 'accent';
  return (
    <>
      <FittedText size={typeSize.lg} width={leadWidth()} tone={tone}>
        {formats.economy(fuelUse, unit).value}
      </FittedText>
      <AppText size={11} weight="semibold" tone={tone}>{` ${UNIT_LABELS[unit]} `}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ lead: { alignItems: 'center', maxWidth: '100%' } });
