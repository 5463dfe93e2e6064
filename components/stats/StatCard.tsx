import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { EconomyValue, UnitLabel } from '@/components/economy/EconomyText';
import { useLogbook } from '@/contexts/LogbookContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { space, typeSize } from '@/theme';
import type { MissingFigure, Stat, StatId } from '@/wording/stats/stat';
import { titleOf } from '@/wording/stats/statCards';

import { Sparkline } from './Sparkline';
import { StatButton, type StatProps } from './StatButton';
import { VERDICT_LOOKS } from './verdictLooks';

export const STAT_PADDING = space.md;

/** `width` is that inside the card. */
function Figure({ id, stat, width }: { id: StatId; stat: Stat; width: number }) {
  const { formats, figures } = useLogbook();
  const isLead = id === (figures.estimateLeads ? 'estimate' : 'latest');
  const tone = isLead ? 'accent' : 'text';
  const look = { testID: `stat-${id}`, size: isLead ? 40 : typeSize.xxl, width, tone } as const;
  return (
    <>
      {'fuelUse' in stat ? (
        <EconomyValue
          {...look}
          fuelUse={stat.fuelUse}
          withoutDoubts={stat.doubt && (stat.withoutDoubts ?? null)}
          formats={formats}
        />
      ) : (
        <FittedText {...look} tone={stat.doubt ? 'caution' : tone}>
          {stat.value}
        </FittedText>
      )}
      <Detail size={isLead ? 'md' : 'sm'} weight="medium">
        {'fuelUse' in stat ? <UnitLabel /> : stat.unit}
      </Detail>
    </>
  );
}

export function NeedsMore({ id, missing }: { id: StatId; missing: MissingFigure }) {
  const { history, formats } = useLogbook();
  return (
    <>
      <Detail weight="medium">{titleOf(id, formats)}</Detail>
      <Detail testID={`stat-${id}`} tone="muted">{t`Needs more fill-ups`}</Detail>
      {history.fillUps.length > 0 && <Detail tone="muted">{missing.needs}</Detail>}
    </>
  );
}

/** One of the cards under Economy. */
export function StatCard({ stat, width, ...button }: StatProps<Stat | MissingFigure> & { width: number }) {
  const styles = useStyles();
  const { panel } = usePanelStyles();
  const { formats } = useLogbook();
  const { id, isOpen } = button;
  if ('needs' in stat) {
    return (
      <View accessible style={[panel, styles.card]}>
        <NeedsMore id={id} missing={stat} />
      </View>
    );
  }
  const comparison = 'fuelUse' in stat && stat.comparison;
  const look = comparison && comparison.verdict && VERDICT_LOOKS[comparison.verdict];
  return (
    <StatButton {...button} stat={stat} style={[panel, styles.card, isOpen && styles.open]}>
      <View style={styles.iconLine}>
        <Detail weight="medium" style={layout.fill}>
          {titleOf(id, formats)}
        </Detail>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
      </View>
      <View style={layout.ends}>
        <View style={styles.figure}>
          {id === 'estimate' && (
            <Detail size="md">{t({ message: 'about', comment: 'Stands before an estimated figure.' })}</Detail>
          )}
          <Figure id={id} stat={stat} width={width} />
        </View>
        {id === 'latest' && <Sparkline />}
      </View>
      <Detail tone="muted">{stat.caption}</Detail>
      {comparison && (
        <View style={styles.iconLine}>
          {look && <Icon size={16} {...look} />}
          <Detail weight={look ? 'semibold' : undefined} tone={look ? look.tone : 'detail'} style={layout.fill}>
            {comparison.text}
          </Detail>
        </View>
      )}
      {stat.doubt && <DoubtChip doubt={stat.doubt} />}
    </StatButton>
  );
}

const useStyles = themedStyles(({ color }) => ({
  card: { flex: 1, minWidth: 0, gap: space.xs, padding: STAT_PADDING },
  open: { boxShadow: `0 0 0 2px ${color.accent}` },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs, maxWidth: '100%' },
}));
