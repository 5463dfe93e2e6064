import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { useTextScale } from '@/contexts/TextScaleContext';
import type { EconomyUnit, FuelUse } from '@/domain/numbers/units';
import { typeSize } from '@/theme';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/unitLabels';

import { EconomyValue, InUnit } from './EconomyText';

/** As wide in every unit, so that a switch rewraps no row and the list keeps its place. */
const useLeadWidth = () => 60 * Math.min(useTextScale(), 2.4);

/** With large text, a row's lead stands above the rest. */
export const useIsRowStacked = () => useTextScale() > 1.3;

/** The start of a row, where other lists have an icon. */
export function RowLead({ children }: PropsWithChildren) {
  return <View style={[styles.lead, { minWidth: useLeadWidth() }]}>{children}</View>;
}

const spacedLabel = (unit: EconomyUnit) => ` ${UNIT_LABELS[unit]} `;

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
  const tone = isInDoubt ? 'caution' : 'accent';
  return (
    <>
      <EconomyValue fuelUse={fuelUse} formats={formats} size={typeSize.lg} width={useLeadWidth()} tone={tone} />
      <AppText size={11} weight="semibold" tone={tone}>
        <InUnit>{spacedLabel}</InUnit>
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ lead: { alignItems: 'center', maxWidth: '100%' } });
