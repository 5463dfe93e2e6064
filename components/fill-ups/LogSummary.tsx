import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { InUnit, useIsSwayedByDoubt, type EconomyFigure } from '@/components/economy/EconomyText';
import { UnitChip } from '@/components/economy/UnitChip';
import { useLogbook } from '@/contexts/LogbookContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { sumWithoutDoubts } from '@/domain/doubts/openDoubts';
import { FIXED_TEXT_SCALE, space, type ColorName } from '@/theme';

const MOST_SCALE = 1.1;

function Figure({ label, tone, ...figure }: Omit<EconomyFigure, 'formats'> & { label: string; tone: ColorName }) {
  const { formats } = useLogbook();
  const { fuelUse } = figure;
  const isSwayed = useIsSwayedByDoubt({ ...figure, formats });
  const { spoken } = formats.economy(fuelUse, useSpokenEconomyUnit());
  return (
    <View accessible role="group" aria-label={`${label}, ${spoken}`} style={layout.shrink}>
      <Detail size="xs" weight="medium" maxScale={MOST_SCALE}>{`${label} `}</Detail>
      <AppText size="xxl" weight="bold" tone={isSwayed ? 'caution' : tone} maxScale={MOST_SCALE} numberOfLines={1}>
        <InUnit>{(unit) => formats.economy(fuelUse, unit).value}</InUnit>
      </AppText>
    </View>
  );
}

function LatestAndAverage() {
  const { figures, history, doubts, formats } = useLogbook();
  const { lifetime, estimate, estimateLeads } = figures;
  return (
    <View testID="log-summary" style={styles.figures}>
      {estimate && estimateLeads ? (
        <Figure
          label={t({ message: 'Estimate: about', comment: 'A small label above a figure. Keep it short.' })}
          fuelUse={estimate}
          tone="accent"
        />
      ) : lifetime ? (
        <Figure
          label={t({ message: 'Latest', comment: 'A small label above the latest tank’s economy.' })}
          fuelUse={lifetime.latest}
          tone={doubts.tanks.has(lifetime.latest) ? 'caution' : 'accent'}
        />
      ) : (
        <Detail weight="semibold" tone="text" maxScale={FIXED_TEXT_SCALE} style={layout.shrink}>
          {formats.count(history.fillUps.length, 'fill-up')}
        </Detail>
      )}
      {lifetime && (
        <Figure
          label={t`Average`}
          fuelUse={lifetime}
          withoutDoubts={sumWithoutDoubts(history.tanks, doubts)}
          tone="text"
        />
      )}
    </View>
  );
}

/** The Log's top line. */
export function LogSummary() {
  return (
    <View style={styles.line}>
      <LatestAndAverage />
      <UnitChip />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, flexDirection: 'row', gap: space.xl },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingBottom: space.xs,
  },
});
