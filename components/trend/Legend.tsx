import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { InUnit, useIsSwayedByDoubt } from '@/components/economy/EconomyText';
import { useLogbook } from '@/contexts/LogbookContext';
import { themedStyles } from '@/contexts/ThemeContext';
import type { FuelUse } from '@/domain/numbers/units';
import { radius, space } from '@/theme';

import type { Landmarks } from './landmarks';

function Entry({ symbol, isInDoubt, children }: { symbol?: ViewStyle; isInDoubt?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      {symbol && <View style={symbol} />}
      <Detail size="xs" tone={isInDoubt ? 'caution' : 'detail'} style={layout.shrink}>
        {children}
      </Detail>
    </View>
  );
}

function TankEntries({ landmarks }: { landmarks: Landmarks }) {
  const { best, worst, average, averageValue, averageWithoutDoubts } = landmarks;
  const styles = useStyles();
  const { formats } = useLogbook();
  const isSwayed = useIsSwayedByDoubt({ fuelUse: average, withoutDoubts: averageWithoutDoubts, formats });
  const figure = (fuelUse: FuelUse, say: (economy: string) => string) => (
    <InUnit>{(unit) => say(formats.economy(fuelUse, unit).value)}</InUnit>
  );
  return (
    <>
      <Entry symbol={averageValue === null ? undefined : styles.average} isInDoubt={isSwayed}>
        {figure(average, (economy) => t`Average ${economy}`)}
      </Entry>
      <Entry symbol={best.isInDoubt ? styles.doubt : styles.best} isInDoubt={best.isInDoubt}>
        {figure(best.tank!, (economy) => t`Best ${economy}`)}
      </Entry>
      <Entry symbol={worst.isInDoubt ? styles.doubt : styles.worst} isInDoubt={worst.isInDoubt}>
        {figure(worst.tank!, (economy) => t`Worst ${economy}`)}
      </Entry>
    </>
  );
}

interface Props {
  /** Null for prices. */
  landmarks: Landmarks | null;
  hasDoubts: boolean;
  /** The line is a running average, and does not join the points. */
  isSmoothed: boolean;
  /** Whether the chart has only the newest points, so that its figures are not those on Stats. */
  isPart: boolean;
}

/** What the chart's symbols mean. Each has a shape as well as a colour. */
export function Legend({ landmarks, hasDoubts, isSmoothed, isPart }: Props) {
  const styles = useStyles();
  return (
    <View testID="trend-legend" style={styles.legend}>
      {landmarks && isPart && <Entry>{t`In this range:`}</Entry>}
      {landmarks && <TankEntries landmarks={landmarks} />}
      {isSmoothed && (
        <Entry symbol={styles.line}>
          {t({ message: 'Trend line', comment: 'A running average through the chart’s points.' })}
        </Entry>
      )}
      {hasDoubts && <Entry symbol={styles.doubt}>{t`To check`}</Entry>}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  average: { width: 14, height: 1, backgroundColor: color.detail },
  line: { width: 14, height: 2, backgroundColor: color.accent },
  best: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: color.good },
  worst: { width: 9, height: 9, backgroundColor: color.danger },
  doubt: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 3, borderColor: color.caution },
}));
