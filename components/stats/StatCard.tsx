import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { panelStyles } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import type { EconomyUnit } from '@/services/domain/units';
import { color, space, typeSize } from '@/theme';

import { STAT_TITLES, type Figure, type Stat, type StatId, type StatOrLack } from './statCards';

const TRENDS = {
  better: { icon: 'checkmark-circle', tone: 'good' },
  worse: { icon: 'alert-circle', tone: 'caution' },
  same: { icon: 'remove-circle', tone: 'detail' },
} as const;

export const STAT_PADDING = space.md;

interface Props<Shown> {
  id: StatId;
  stat: Shown;
  /** The width inside the card. */
  width: number;
  isOpen: boolean;
  onPress(): void;
}

// A unit switch leaves the lines above and below the figure as they are.

const Title = memo(function Title({ id, isOpen }: { id: StatId; isOpen: boolean }) {
  return (
    <View style={styles.iconLine}>
      <Detail weight="medium" style={layout.fill}>
        {STAT_TITLES[id]}
      </Detail>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
    </View>
  );
});

const Caption = memo(function Caption({ caption, verdict }: Pick<Stat, 'caption' | 'verdict'>) {
  return (
    <>
      <Detail tone="muted">{caption}</Detail>
      {verdict && (
        <View style={styles.iconLine}>
          <Icon size={16} name={TRENDS[verdict.trend].icon} tone={TRENDS[verdict.trend].tone} />
          <Detail weight="semibold" tone={TRENDS[verdict.trend].tone} style={layout.fill}>
            {verdict.text}
          </Detail>
        </View>
      )}
    </>
  );
});

function FigureCard({ id, stat, figure, width, isOpen, onPress }: Props<Stat> & { figure: Figure }) {
  const { value, unit, spoken = [value, unit].join(' ').trim() } = figure;
  const isLead = id === 'latest';
  return (
    <Touchable
      label={[STAT_TITLES[id], spoken, stat.caption, stat.verdict?.text].filter(Boolean).join(', ')}
      accessibilityHint="Shows how this is worked out"
      aria-expanded={isOpen}
      onPress={onPress}
      style={[panelStyles.panel, styles.card, isOpen && styles.open]}
    >
      <Title id={id} isOpen={isOpen} />
      <View style={styles.figure}>
        <FittedText
          testID={`stat-${id}`}
          size={isLead ? 44 : typeSize.xxl}
          width={width}
          tone={isLead ? 'accent' : 'text'}
        >
          {value}
        </FittedText>
        {unit && (
          <Detail size={isLead ? 'lg' : 'sm'} weight="medium">
            {unit}
          </Detail>
        )}
      </View>
      <Caption caption={stat.caption} verdict={stat.verdict} />
    </Touchable>
  );
}

function EconomyCard({ figureIn, ...card }: Props<Stat> & { figureIn(unit: EconomyUnit): Figure }) {
  return <FigureCard {...card} figure={figureIn(useEconomyUnit())} />;
}

export function StatCard({ stat, ...card }: Props<StatOrLack>) {
  if ('lacks' in stat) {
    return (
      <View accessible style={[panelStyles.panel, styles.card]}>
        <Detail weight="medium">{STAT_TITLES[card.id]}</Detail>
        <AppText testID={`stat-${card.id}`} weight="semibold" tone="muted">
          Needs more fill-ups
        </AppText>
        <Detail tone="muted">{stat.lacks}</Detail>
      </View>
    );
  }
  return typeof stat.figure === 'function' ? (
    <EconomyCard {...card} stat={stat} figureIn={stat.figure} />
  ) : (
    <FigureCard {...card} stat={stat} figure={stat.figure} />
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs, padding: STAT_PADDING },
  open: { boxShadow: `0 0 0 2px ${color.accent}` },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
