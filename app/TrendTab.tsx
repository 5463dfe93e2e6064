import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/base/EmptyState';
import { Segments } from '@/components/base/Segments';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';
import { translated } from '@/utils/translated';
import { tooFewTanksText, type Measure } from '@/wording/stats/trendFindings';

/** A line needs two points. */
const FEWEST_POINTS = 2;
const MEASURES = ['economy', 'price'] as const;
const MEASURE_LABELS: Record<Measure, string> = translated({
  economy: msg({ message: 'Economy', comment: 'Fuel consumption, in any unit.' }),
  price: msg`Price`,
});

export function TrendTab() {
  const logbook = useLogbook();
  const { history, figures } = logbook;
  const [wanted, setMeasure] = useState<Measure>('economy');
  const hasPrices = history.fillUps.length - figures.totals.unpriced >= FEWEST_POINTS;
  const measure = hasPrices ? wanted : 'economy';
  const hasChart = measure === 'price' || history.tanks.length >= FEWEST_POINTS;
  const measures = hasPrices && (
    <Segments
      label={t`Chart of`}
      look="quiet"
      size="xs"
      isCompact
      options={MEASURES}
      labels={MEASURE_LABELS}
      value={measure}
      onChange={setMeasure}
      style={!hasChart && styles.centred}
    />
  );
  if (!hasChart) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t`Log at least three full fill-ups to see a trend`}
        text={tooFewTanksText(logbook, FEWEST_POINTS)}
      >
        {measures}
      </EmptyState>
    );
  }
  return (
    <>
      {measure === 'economy' && <UnitSwitch />}
      <TrendPanels measure={measure}>{measures}</TrendPanels>
    </>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
