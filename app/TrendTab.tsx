import { msg, plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/base/EmptyState';
import { Segments } from '@/components/base/Segments';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import type { Measure } from '@/components/trend/series';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';
import { fullsNeededFor, hasDroppedTank } from '@/services/domain/history';
import { space } from '@/theme';
import { sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

/** A line needs two points. */
const FEWEST_POINTS = 2;
const MEASURES = ['economy', 'price'] as const;
const MEASURE_LABELS: Record<Measure, string> = translated({ economy: msg`Economy`, price: msg`Price` });

function TooFewTanks() {
  const { history, formats } = useLogbook();
  const count = fullsNeededFor(history, FEWEST_POINTS);
  const n = formats.integer(count);
  const texts = [
    plural(count, { one: `You need ${n} more full fill-up.`, other: `You need ${n} more full fill-ups.` }),
    hasDroppedTank(history) && t`A tank with a missed fill-up does not count.`,
    history.noReadings.length > 0 && t`Only a fill-up with an odometer reading can end a tank.`,
  ];
  return (
    <EmptyState
      icon="analytics-outline"
      title={t`Log at least three full fill-ups to see a trend`}
      text={sentences(...texts)}
    />
  );
}

export function TrendTab() {
  const { history, figures } = useLogbook();
  const [wanted, setMeasure] = useState<Measure>('economy');
  const hasPrices = history.fillUps.length - figures.totals.unpriced >= FEWEST_POINTS;
  const measure = hasPrices ? wanted : 'economy';
  const hasChart = measure === 'price' || history.tanks.length >= FEWEST_POINTS;
  return (
    <>
      {hasPrices && (
        <Segments
          label={t`Chart of`}
          look="tabs"
          options={MEASURES}
          labels={MEASURE_LABELS}
          value={measure}
          onChange={setMeasure}
          maxScale={1.15}
          style={styles.measures}
        />
      )}
      {hasChart && measure === 'economy' && <UnitSwitch />}
      {hasChart ? <TrendPanels measure={measure} /> : <TooFewTanks />}
    </>
  );
}

const styles = StyleSheet.create({ measures: { marginHorizontal: space.lg } });
