import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Segments } from '@/components/base/Segments';
import { Stepper } from '@/components/base/Stepper';
import { frameOf } from '@/components/charts/ChartFrame';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { useBodyWidth } from '@/hooks/useBodyWidth';
import { rangesOf, startOfRange, type Range } from '@/services/domain/trend';
import { ECONOMY_PARTS } from '@/services/domain/units';
import { space } from '@/theme';
import { UNIT_LABELS } from '@/utils/labels';

import { ChangeSentence } from './ChangeSentence';
import { landmarksOf } from './landmarks';
import { Legend } from './Legend';
import { Readout } from './Readout';
import { pointsOf, tanksByDate, type Measure, type Point } from './series';
import { TrendChart } from './TrendChart';

const RANGE_LABELS: Record<Range, string> = { sixMonths: '6 months', year: '1 year', all: 'All' };
const MEASURES = ['economy', 'price'] as const;
const MEASURE_LABELS: Record<Measure, string> = { economy: 'Economy', price: 'Price' };
const PADDING = space.md;

function EconomyAxisName() {
  const unit = useEconomyUnit();
  return (
    <Detail size="xs">{`${UNIT_LABELS[unit]}, ${ECONOMY_PARTS[unit].lowerIsBetter ? 'lower' : 'higher'} is better`}</Detail>
  );
}

/** The readout, and under it the chart that it follows. Needs at least one point. */
function ScrubbedChart({ points, measure }: { points: readonly Point[]; measure: Measure }) {
  const { formats } = useLogbook();
  const width = useBodyWidth() - 2 * PADDING;
  const height = Math.max(Math.min(useWindowDimensions().height - 600, 300), 160);
  // A choice holds until the points change, and then the latest is chosen again.
  const [choice, setChoice] = useState<{ of: readonly Point[]; index: number }>();
  const index = choice?.of === points ? choice.index : points.length - 1;
  const select = (chosen: number) =>
    setChoice((last) => (last?.of === points && last.index === chosen ? last : { of: points, index: chosen }));

  const landmarks = measure === 'economy' ? landmarksOf(points) : null;
  const frame = frameOf(width, height, landmarks ? '00.0' : `${Math.round(points[points.length - 1]!.value)}.000`);
  return (
    <>
      <Stepper noun={landmarks ? 'tank' : 'price'} index={index} count={points.length} onChange={select}>
        <Readout point={points[index]!} />
      </Stepper>
      {landmarks ? <EconomyAxisName /> : <Detail size="xs">{`${formats.currency} per ${formats.volumeUnit}`}</Detail>}
      <TrendChart points={points} landmarks={landmarks} frame={frame} selected={points[index]!} onSelect={select} />
      {landmarks && <Legend landmarks={landmarks} />}
    </>
  );
}

/** Needs two tanks. */
export function TrendPanels() {
  const logbook = useLogbook();
  const [wanted, setRange] = useState<Range>('all');
  const [measure, setMeasure] = useState<Measure>('economy');
  const tanks = tanksByDate(logbook);
  const ranges = rangesOf(tanks);
  const range = ranges.includes(wanted) ? wanted : 'all';
  const hasPrices = logbook.figures.totals.spend !== null;
  const shown = hasPrices ? measure : 'economy';
  const points = pointsOf(logbook, shown, startOfRange(tanks, range));

  return (
    <ScrollView contentContainerStyle={layout.body}>
      <ChangeSentence />
      <Panel style={styles.chart}>
        {points.length > 0 ? (
          <ScrubbedChart points={points} measure={shown} />
        ) : (
          <Detail>No fill-up in this range has a price.</Detail>
        )}
        {ranges.length > 1 && (
          <Segments
            label="Range"
            look="quiet"
            options={ranges}
            labels={RANGE_LABELS}
            value={range}
            onChange={setRange}
          />
        )}
      </Panel>
      {hasPrices && (
        <Segments
          label="Chart of"
          look="quiet"
          options={MEASURES}
          labels={MEASURE_LABELS}
          value={shown}
          onChange={setMeasure}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs, padding: PADDING } });
