import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import type { FuelUse } from '@/services/domain/units';
import { space, typeSize } from '@/theme';
import { UNIT_LABELS } from '@/utils/labels';

import { Sparkline } from './Sparkline';
import type { MissingFigure, Stat, StatId } from './stat';
import { StatButton, type StatProps } from './StatButton';
import { titleOf } from './statCards';
import { VERDICT_LOOKS } from './verdictLooks';

export const STAT_PADDING = space.md;

interface FigureProps {
  id: StatId;
  /** The width inside the card. */
  width: number;
  isInDoubt: boolean;
}

function Figure({ id, width, isInDoubt, value, unit }: FigureProps & { value: string; unit: string | undefined }) {
  const isLead = id === 'latest' || id === 'estimate';
  return (
    <>
      <FittedText
        testID={`stat-${id}`}
        size={isLead ? 40 : typeSize.xxl}
        width={width}
        tone={isInDoubt ? 'caution' : isLead ? 'accent' : 'text'}
      >
        {value}
      </FittedText>
      <Detail size={isLead ? 'md' : 'sm'} weight="medium">
        {unit}
      </Detail>
    </>
  );
}

function EconomyFigure({ fuelUse, ...figure }: FigureProps & { fuelUse: FuelUse }) {
  const { formats } = useLogbook();
  const unit = useEconomyUnit();
  return <Figure {...figure} value={formats.economy(fuelUse, unit).value} unit={UNIT_LABELS[unit]} />;
}

export function NeedsMore({ id, missing }: { id: StatId; missing: MissingFigure }) {
  const { formats } = useLogbook();
  return (
    <>
      <Detail weight="medium">{titleOf(id, formats)}</Detail>
      <AppText testID={`stat-${id}`} weight="semibold" tone="muted">{t`Needs more fill-ups`}</AppText>
      <Detail tone="muted">{missing.needs}</Detail>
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
  const figure = { id, width, isInDoubt: stat.doubt !== undefined };
  const verdict = 'fuelUse' in stat && stat.verdict;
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
          {'fuelUse' in stat ? (
            <EconomyFigure {...figure} fuelUse={stat.fuelUse} />
          ) : (
            <Figure {...figure} value={stat.value} unit={stat.unit} />
          )}
        </View>
        {id === 'latest' && <Sparkline />}
      </View>
      <Detail tone="muted">{stat.caption}</Detail>
      {verdict && (
        <View style={styles.iconLine}>
          <Icon size={16} {...VERDICT_LOOKS[verdict.kind]} />
          <Detail weight="semibold" tone={VERDICT_LOOKS[verdict.kind].tone} style={layout.fill}>
            {verdict.text}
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
