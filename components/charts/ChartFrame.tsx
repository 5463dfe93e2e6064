import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { FittedText, widthOfFigure } from '@/components/base/FittedText';
import { ChartTouch } from '@/components/gestures';
import { useTextScale } from '@/contexts/TextScaleContext';
import { FIXED_TEXT_SCALE, space, typeSize } from '@/theme';

import type { Tick } from './axes';
import { xAt, yAt, type Frame } from './frame';

/** Room around the plot for the ring of a chosen point. */
const INSET = 10;
const LABEL_HEIGHT = 20;
const MOST_LABEL_WIDTH = 120;

/** Leaves room on the left for a label as long as this one. */
export function useFrame(width: number, height: number, longestLabel: string): Frame {
  const gutter = Math.min(
    widthOfFigure(longestLabel, typeSize.xs * Math.min(useTextScale(), FIXED_TEXT_SCALE)),
    width / 3,
  );
  return { width, height, left: Math.round(gutter) + INSET, right: width - INSET, top: INSET, bottom: height - INSET };
}

/** Shapes that are drawn apart from the rest, so that changing one layer leaves the others alone. */
export function Layer({ frame, children }: { frame: Frame; children: ReactNode }) {
  return (
    <Svg width={frame.width} height={frame.height} style={styles.layer}>
      {children}
    </Svg>
  );
}

export function ValueLabels({ frame, ticks }: { frame: Frame; ticks: readonly Tick[] }) {
  const width = frame.left - INSET;
  return ticks.map(({ share, label }, i) => (
    <FittedText
      key={i}
      size={typeSize.xs}
      width={width}
      mostScale={FIXED_TEXT_SCALE}
      weight="regular"
      tone="muted"
      style={[styles.value, { width, top: Math.round(yAt(frame, share)) - LABEL_HEIGHT / 2 }]}
    >
      {label}
    </FittedText>
  ));
}

function TimeLabels({ frame, ticks }: { frame: Frame; ticks: readonly Tick[] }) {
  const width = Math.min(
    ((ticks[1]?.share ?? 2) - (ticks[0]?.share ?? 0)) * (frame.right - frame.left),
    MOST_LABEL_WIDTH,
    frame.width / 2,
  );
  return ticks.map(({ share, label }, i) => {
    // A label stays inside the chart, leaning in from an end where it must.
    const x = xAt(frame, share);
    const half = widthOfFigure(label, typeSize.xs) / 2;
    const textAlign = x + half > frame.width ? 'right' : x < half ? 'left' : 'center';
    const left = textAlign === 'right' ? frame.width - width : textAlign === 'left' ? 0 : x - width / 2;
    const overhang = textAlign === 'center' ? Math.max(0, -left, left + width - frame.width) : 0;
    return (
      <AppText
        key={i}
        size="xs"
        tone="muted"
        maxScale={1.15}
        numberOfLines={1}
        style={[styles.time, { left: left + overhang, width: width - 2 * overhang, top: frame.height, textAlign }]}
      >
        {label}
      </AppText>
    );
  });
}

interface Props {
  frame: Frame;
  /** What a screen reader says in its place. */
  label: string;
  timeTicks: readonly Tick[];
  /** Told where a finger presses or drags, as a share of the plot's width. */
  onPoint(share: number): void;
  testID: string;
  /** Its layers and value labels. */
  children: ReactNode;
}

/** What every chart has: time along the bottom, and one surface to press or drag on. */
export function ChartFrame({ frame, label, timeTicks, onPoint, testID, children }: Props) {
  const point = (x: number) => onPoint((x - frame.left) / (frame.right - frame.left));
  return (
    <View
      testID={`${testID}-chart`}
      accessible
      role="img"
      aria-label={label}
      style={{ width: frame.width, height: frame.height + LABEL_HEIGHT }}
    >
      {children}
      <TimeLabels frame={frame} ticks={timeTicks} />
      <ChartTouch testID={testID} onTouch={point} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  value: { position: 'absolute', left: 0, height: LABEL_HEIGHT, paddingTop: space.xs / 2, textAlign: 'right' },
  time: { position: 'absolute' },
});
