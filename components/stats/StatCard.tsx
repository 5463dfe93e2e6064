import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { panelStyles } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { color, space, typeSize } from '@/theme';

import { STAT_TITLES, type StatId, type StatOrLack } from './statCards';

const TRENDS = {
  better: { icon: 'checkmark-circle', tone: 'good' },
  worse: { icon: 'alert-circle', tone: 'caution' },
  same: { icon: 'remove-circle', tone: 'detail' },
} as const;

export const STAT_PADDING = space.md;

interface Props {
  id: StatId;
  stat: StatOrLack;
  /** The width inside the card. */
  width: number;
  isOpen: boolean;
  onPress(): void;
}

export function StatCard({ id, stat, width, isOpen, onPress }: Props) {
  const title = STAT_TITLES[id];
  if ('lacks' in stat) {
    return (
      <View accessible style={[panelStyles.panel, styles.card]}>
        <Detail weight="medium">{title}</Detail>
        <AppText testID={`stat-${id}`} weight="semibold" tone="muted">
          Needs more fill-ups
        </AppText>
        <Detail tone="muted">{stat.lacks}</Detail>
      </View>
    );
  }

  const { value, unit, spoken, caption, verdict } = stat;
  const isLead = id === 'latest';
  return (
    <Touchable
      label={[title, spoken ?? [value, unit].join(' ').trim(), caption, verdict?.text].filter(Boolean).join(', ')}
      accessibilityHint="Shows how this is worked out"
      aria-expanded={isOpen}
      onPress={onPress}
      style={[panelStyles.panel, styles.card, isOpen && styles.open]}
    >
      <View style={styles.titleLine}>
        <Detail weight="medium" style={layout.fill}>
          {title}
        </Detail>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
      </View>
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
      <Detail tone="muted">{caption}</Detail>
      {verdict && (
        <View style={styles.titleLine}>
          <Icon size={16} name={TRENDS[verdict.trend].icon} tone={TRENDS[verdict.trend].tone} />
          <Detail weight="semibold" tone={TRENDS[verdict.trend].tone} style={layout.fill}>
            {verdict.text}
          </Detail>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs, padding: STAT_PADDING },
  open: { boxShadow: `0 0 0 2px ${color.accent}` },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
