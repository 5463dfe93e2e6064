import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** How far a finger moves before its direction counts, as for a scrolling screen. */
const SLACK = 8;

const LONGEST_PRESS_MS = 10_000;

/** Lies over a chart, and says how far from its left edge a finger presses or drags. */
export function ChartTouch({ testID, onTouch }: { testID: string; onTouch(x: number): void }) {
  const point = ({ x }: { x: number }) => onTouch(x);
  // A drag that starts sideways is the chart's, wherever it then drifts. One that starts up or down scrolls the screen.
  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .runOnJS(true)
    .onStart(point)
    .onUpdate(point);
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .maxDuration(LONGEST_PRESS_MS)
    .maxDistance(SLACK)
    .runOnJS(true)
    .onStart(point);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View testID={`${testID}-touch`} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
