import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/base/EmptyState';
import { Segments } from '@/components/base/Segments';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';
import { space } from '@/theme';
import { translated } from '@/utils/translated';
import { tooFewTanksText, type Measure } from '@/wording/stats/trendFindings';

/** A line needs two points. */
const FEWEST_POINTS = 2;
const MEASURES = ['economy', 'price'] as const;
const MEASURE_LABELS: Record<Measure, string> = translated({ economy: msg`Economy`, price: msg`Price` });

export function TrendTab() {
  const logbook = useLogbook();
  const { history, figures } = logbook;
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
      {hasChart ? (
        <TrendPanels measure={measure} />
      ) : (
        <EmptyState
          icon="analytics-outline"
          title={t`Log at least three full fill-ups to see a trend`}
          text={tooFewTanksText(logbook, FEWEST_POINTS)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ measures: { marginHorizontal: space.lg } });
