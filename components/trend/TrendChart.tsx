import { plural } from '@lingui/core/macro';
import { useEffect } from 'react';
import { Circle, Path } from 'react-native-svg';

import { timeTicks, valueTicks } from '@/components/charts/axes';
import { ChartFrame, Layer, ValueLabels } from '@/components/charts/ChartFrame';
import { gridPath, type Frame } from '@/components/charts/frame';
import { dotsPath, pointText } from '@/components/charts/paths';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit, useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { UNIT_WORDS } from '@/utils/unitLabels';

import type { Landmarks } from './landmarks';
import { plotOf, scaleOf, type Plot } from './plot';
import { nearestInTime, type Point } from './series';

const WIDTH_PER_TICK = 52;

/** Everything that follows from the plot alone. */
function Shapes({ frame, plot, landmarks }: { frame: Frame; plot: Plot; landmarks: Landmarks | null }) {
  const { color } = useTheme();
  const { isCrowded } = plot;
  const dot = (point: Point) => dotsPath([pointText(plot.xOf(point), plot.yOf(point.value))]);
  return (
    <Layer frame={frame}>
      <Path d={plot.fill} fill={color.accent} fillOpacity={0.1} />
      <Path
        testID="trend-dots"
        d={plot.dots}
        stroke={isCrowded ? color.faint : color.accent}
        strokeWidth={isCrowded ? 4 : 7}
        strokeLinecap="round"
      />
      {landmarks?.averageValue && (
        <Path
          testID="trend-average"
          d={`M${frame.left} ${plot.yOf(landmarks.averageValue)}H${frame.right}`}
          stroke={color.detail}
        />
      )}
      <Path
        testID="trend-line"
        d={plot.line}
        fill="none"
        stroke={color.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path testID="trend-arrows" d={plot.arrows} fill={color.caution} />
      {landmarks && !landmarks.worst.isInDoubt && (
        <Path d={dot(landmarks.worst)} stroke={color.danger} strokeWidth={9} strokeLinecap="square" />
      )}
      {landmarks && !landmarks.best.isInDoubt && (
        <Path d={dot(landmarks.best)} stroke={color.good} strokeWidth={11} strokeLinecap="round" />
      )}
      <Path testID="trend-doubts" d={plot.doubts} stroke={color.caution} strokeWidth={12} strokeLinecap="round" />
      <Path d={plot.doubts} stroke={color.card} strokeWidth={6} strokeLinecap="round" />
    </Layer>
  );
}

function ValueAxis({ frame, plot, factor, places }: { frame: Frame; plot: Plot; factor: number; places: number }) {
  const { color } = useTheme();
  const { locale } = useLogbook();
  const ticks = valueTicks(plot.low * factor, plot.high * factor, places, locale);
  return (
    <>
      <Layer frame={frame}>
        <Path d={gridPath(frame, ticks)} stroke={color.hairline} strokeDasharray="4 4" />
      </Layer>
      <ValueLabels frame={frame} ticks={ticks} />
    </>
  );
}

function Marker({ frame, x, y }: { frame: Frame; x: number; y: number }) {
  const { color } = useTheme();
  return (
    <Layer frame={frame}>
      <Path d={`M${x} 0V${frame.bottom}`} stroke={color.inputBorder} />
      <Circle cx={x} cy={y} r={8} fill="none" stroke={color.text} strokeWidth={2} />
    </Layer>
  );
}

interface Props {
  points: readonly Point[];
  /** Null for prices. */
  landmarks: Landmarks | null;
  frame: Frame;
  selected: Point;
  onSelect(index: number): void;
}

/** All that a unit switch redraws, so that the frame and its gestures are left alone. */
function Layers({ points, landmarks, frame, selected }: Omit<Props, 'onSelect'>) {
  const { vehicle } = useLogbook();
  const unit = useEconomyUnit();
  const { isInverse, factor } = landmarks ? scaleOf(vehicle, unit) : { isInverse: false, factor: 1 };
  const plot = plotOf(points, frame, isInverse);
  useEffect(() => {
    // The other shape is made ready once this one is on screen, so that no switch has to wait for it.
    const timer = landmarks && setTimeout(() => [true, false].map((inverse) => plotOf(points, frame, inverse)), 50);
    return () => clearTimeout(timer ?? undefined);
  }, [points, frame, landmarks]);
  return (
    <>
      <ValueAxis frame={frame} plot={plot} factor={factor} places={landmarks ? 1 : 3} />
      <Shapes frame={frame} plot={plot} landmarks={landmarks} />
      <Marker frame={frame} x={plot.xOf(selected)} y={plot.yOf(selected.value)} />
    </>
  );
}

export function TrendChart({ points, landmarks, frame, selected, onSelect }: Props) {
  const { locale, formats } = useLogbook();
  const mostTicks = Math.floor((frame.right - frame.left) / WIDTH_PER_TICK) + 1;
  const ticks = timeTicks(points[0]!.time, points[points.length - 1]!.time, mostTicks, locale);
  const [count, n, unitWords] = [points.length, formats.integer(points.length), UNIT_WORDS[useSpokenEconomyUnit()]];
  const label = landmarks
    ? plural(count, { one: `Chart of ${n} tank in ${unitWords}`, other: `Chart of ${n} tanks in ${unitWords}` })
    : plural(count, { one: `Chart of ${n} price`, other: `Chart of ${n} prices` });
  return (
    <ChartFrame
      testID="trend"
      frame={frame}
      label={label}
      timeTicks={ticks}
      onPoint={(share) => onSelect(nearestInTime(points, share))}
    >
      <Layers points={points} landmarks={landmarks} frame={frame} selected={selected} />
    </ChartFrame>
  );
}
