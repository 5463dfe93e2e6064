import { msg, t } from '@lingui/core/macro';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
import { areCrowded } from './plot';
import { Readout } from './Readout';
import { daysOf, indexOfChosen, pointsOf, type Point } from './series';
import { TrendChart } from './TrendChart';

const RANGE_LABELS: Record<Range, string> = translated({ sixMonths: msg`6 months`, year: msg`1 year`, all: msg`All` });
const PADDING = space.md;
const ROOM_FOR_THE_REST = { economy: 490, price: 380 };
const LEAST_HEIGHT = 176;

function economyAxisName(economyUnit: EconomyUnit): string {
  const unit = UNIT_LABELS[economyUnit];
  return ECONOMY_PARTS[economyUnit].lowerIsBetter ? t`${unit}, lower is better` : t`${unit}, higher is better`;
}

/** All the room that the header, the tabs, the readout and the sentences leave. A small phone scrolls to the last of those. */
function useChartHeight(measure: Measure): number {
  const { top, bottom } = useSafeAreaInsets();
  return Math.max(useWindowDimensions().height - top - bottom - ROOM_FOR_THE_REST[measure], LEAST_HEIGHT);
}

/** The readout, and under it the chart that it follows. Needs at least one point. */
function ScrubbedChart({ points, measure, isPart }: { points: readonly Point[]; measure: Measure; isPart: boolean }) {
  const { vehicle, formats } = useLogbook();
  const width = useBodyWidth() - 2 * PADDING;
  const height = useChartHeight(measure);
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
      <Legend
        landmarks={landmarks}
        hasDoubts={points.some(({ isInDoubt }) => isInDoubt)}
        isSmoothed={areCrowded(points)}
        isPart={isPart}
      />
    </>
  );
}

/** Needs two points of the measure. Its children stand beside the choice of range. */
export function TrendPanels({ measure, children }: PropsWithChildren<{ measure: Measure }>) {
  const logbook = useLogbook();
  const [wanted, setRange] = useState<Range>('all');
  const days = daysOf(pointsOf(logbook, measure, null));
  const ranges = rangesOf(days);
  const range = ranges.includes(wanted) ? wanted : 'all';
  const points = pointsOf(logbook, measure, startOfRange(days, range));

  return (
    <ScrollView contentContainerStyle={[layout.body, styles.body]}>
      <Panel style={styles.chart}>
        <ScrubbedChart points={points} measure={measure} isPart={range !== 'all'} />
        <Findings measure={measure} />
      </Panel>
      <View style={layout.ends}>
        {children}
        {ranges.length > 1 && (
          <Segments
            label={t({ message: 'Range', comment: 'The period that a chart shows, not how far a vehicle can go.' })}
            look="quiet"
            size="xs"
            isCompact
            options={ranges}
            labels={RANGE_LABELS}
            value={range}
            onChange={setRange}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The choices under the card stay where they are as its contents change.
  body: { flexGrow: 1, paddingTop: space.xs, paddingBottom: 0, gap: space.xs },
  chart: { flexGrow: 1, gap: space.xs, padding: PADDING, paddingTop: space.xs },
});
