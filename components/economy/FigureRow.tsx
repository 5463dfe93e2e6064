import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { useTextScale } from '@/contexts/TextScaleContext';
import type { EconomyUnit } from '@/domain/numbers/units';
import { space, typeSize } from '@/theme';
import { UNIT_LABELS } from '@/utils/unitLabels';

import { EconomyValue, InUnit, useIsSwayedByDoubt, type EconomyFigure } from './EconomyText';

interface Props {
  /** Where other lists have an icon: usually a `LeadEconomy`. */
  lead: ReactNode;
  title: string;
  /** After the title. */
  icon?: ReactNode;
  money: ReactNode;
  amounts: string;
  /** Under the money. */
  rate: string | null;
  /** Further lines. */
  children: ReactNode;
}

/** As wide in every unit, so that a switch rewraps no row and the list keeps its place. */
const useLeadWidth = () => 60 * Math.min(useTextScale(), 2.4);

/** A fill-up, a year or a vehicle: the economy leads, the amounts are under the title, and money is on the right. */
export function FigureRow({ lead, title, icon, money, amounts, rate, children }: Props) {
  // With large text, the lead stands above the rest.
  const isStacked = useTextScale() > 1.3;
  return (
    <View testID="figure-row" style={[styles.row, !isStacked && layout.row]}>
      <View style={[styles.lead, { minWidth: useLeadWidth() }]}>{lead}</View>
      <View style={[!isStacked && layout.fill, styles.lines]}>
        <View style={layout.ends}>
          <AppText weight="semibold" style={layout.shrink}>
            {title}
          </AppText>
          {icon}
          <AppText weight="semibold" style={layout.end}>
            {money}
          </AppText>
        </View>
        <View style={layout.ends}>
          <Detail style={layout.shrink}>{amounts}</Detail>
          {rate && (
            <Detail tone="muted" style={layout.end}>
              {rate}
            </Detail>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const spacedLabel = (unit: EconomyUnit) => ` ${UNIT_LABELS[unit]} `;

export function LeadEconomy(figure: EconomyFigure) {
  const tone = useIsSwayedByDoubt(figure) ? 'caution' : 'accent';
  return (
    <>
      <EconomyValue {...figure} size={typeSize.lg} width={useLeadWidth()} tone={tone} />
      <AppText size={11} weight="semibold" tone={tone}>
        <InUnit>{spacedLabel}</InUnit>
      </AppText>
    </>
  );
}

export function NoEconomy() {
  return (
    <Detail size="lg" tone="muted">
      –
    </Detail>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  lead: { alignItems: 'center', maxWidth: '100%' },
  lines: { gap: 2 },
});
