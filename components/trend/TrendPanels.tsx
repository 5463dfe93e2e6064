import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Segments } from '@/components/base/Segments';
import { Stepper } from '@/components/base/Stepper';
import { useFrame } from '@/components/charts/ChartFrame';
import { InUnit } from '@/components/economy/EconomyText';
import { useLogbook } from '@/contexts/LogbookContext';
import { rangesOf, startOfRange, type Range } from '@/domain/figures/trend';
import { ECONOMY_PARTS, type EconomyUnit } from '@/domain/numbers/units';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { space } from '@/theme';
import { translated } from '@/utils/translated';
import { UNIT_LABELS } from '@/utils/unitLabels';
import type { Measure } from '@/wording/stats/trendFindings';

import { Findings } from './Findings';
import { landmarksOf } from './landmarks';
import { Legend } from './Legend';
import { Readout } from './Readout';
import { daysOf, indexOfChosen, pointsOf, type Point } from './series';
import { TrendChart } from './TrendChart';

const RANGE_LABELS: Record<Range, string> = translated({ sixMonths: msg`6 months`, year: msg`1 year`, all: msg`All` });
const PADDING = space.md;

function economyAxisName(economyUnit: EconomyUnit): string {
  const unit = UNIT_LABELS[economyUnit];
  return ECONOMY_PARTS[economyUnit].lowerIsBetter ? t`${unit}, lower is better` : t`${unit}, higher is better`;
}

/** The readout, and under it the chart that it follows. Needs at least one point. */
function ScrubbedChart({ points, measure, isPart }: { points: readonly Point[]; measure: Measure; isPart: boolean }) {
  const { vehicle, formats } = useLogbook();
  const width = useBodyWidth() - 2 * PADDING;
  const height = Math.max(Math.min(useWindowDimensions().height - 620, 300), 160);
  // The latest, until the driver chooses. A choice then outlasts edits, and changes of range or measure.
  const [choice, setChoice] = useState<{ of: readonly Point[]; index: number }>();
  const index =
    !choice || choice.of[0]!.fillUp.vehicleId !== vehicle.id
      ? points.length - 1
      : choice.of === points
        ? choice.index
        : indexOfChosen(points, choice.of[choice.index]!);
  const select = (chosen: number) =>
    setChoice((last) =>
      chosen === points.length - 1
        ? undefined
        : last?.of === points && last.index === chosen
          ? last
          : { of: points, index: chosen },
    );

  const landmarks = measure === 'economy' ? landmarksOf(points) : null;
  const frame = useFrame(width, height, landmarks ? '00.0' : `${Math.round(points[points.length - 1]!.value)}.000`);
  return (
    <>
      <Stepper noun={landmarks ? 'tank' : 'price'} index={index} count={points.length} onChange={select}>
        <Readout point={points[index]!} />
      </Stepper>
      {landmarks ? (
        <Detail size="xs">
          <InUnit>{economyAxisName}</InUnit>
        </Detail>
      ) : (
        <Detail size="xs">{t`${{ price: formats.currency }} per ${{ unit: formats.volumeUnit }}`}</Detail>
      )}
      <TrendChart points={points} landmarks={landmarks} frame={frame} selected={points[index]!} onSelect={select} />
      <Legend landmarks={landmarks} hasDoubts={points.some(({ isInDoubt }) => isInDoubt)} isPart={isPart} />
    </>
  );
}

/** Needs two points of the measure. */
export function TrendPanels({ measure }: { measure: Measure }) {
  const logbook = useLogbook();
  const [wanted, setRange] = useState<Range>('all');
  const days = daysOf(pointsOf(logbook, measure, null));
  const ranges = rangesOf(days);
  const range = ranges.includes(wanted) ? wanted : 'all';
  const points = pointsOf(logbook, measure, startOfRange(days, range));

  return (
    <ScrollView contentContainerStyle={layout.body}>
      <Panel style={styles.chart}>
        <ScrubbedChart points={points} measure={measure} isPart={range !== 'all'} />
        {ranges.length > 1 && (
          <Segments
            label={t`Range`}
            look="quiet"
            options={ranges}
            labels={RANGE_LABELS}
            value={range}
            onChange={setRange}
          />
        )}
      </Panel>
      <Findings measure={measure} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs, padding: PADDING } });
