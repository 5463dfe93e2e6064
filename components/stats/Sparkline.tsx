import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { dotsPath, linePath, pointText } from '@/components/charts/paths';
import { useLogbook } from '@/contexts/LogbookContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { approximateFuelPerDistance, ECONOMY_PARTS } from '@/domain/numbers/units';

const TANKS = 10;
const FEWEST_TANKS = 3;
const SIZE = { width: 96, height: 44, inset: 4 };
/** The line's height stands for at least this share of the figure, so that noise looks like noise. */
const LEAST_SPAN = 0.15;

/** The recent tanks, beside the latest. Up is a higher figure in the chosen unit. */
export function Sparkline() {
  const { color } = useTheme();
  const { history, doubts } = useLogbook();
  const lowerIsBetter = useFromStore((store) => ECONOMY_PARTS[store.economyUnit()].lowerIsBetter);
  // One in doubt would flatten the rest, but the latest is what the line leads up to.
  const recent = history.tanks.slice(-TANKS).filter((tank, i, all) => i === all.length - 1 || !doubts.tanks.has(tank));
  const values = recent.map(approximateFuelPerDistance).map((used) => (lowerIsBetter ? used : 1 / used));
  if (values.length < FEWEST_TANKS) return null;

  const { width, height, inset } = SIZE;
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(high - low, high * LEAST_SPAN);
  const points = values.map((value, i) =>
    pointText(
      inset + (i / (values.length - 1)) * (width - 2 * inset),
      height / 2 - ((value - (low + high) / 2) / span) * (height - 2 * inset),
    ),
  );
  return (
    <View aria-hidden testID="sparkline">
      <Svg width={width} height={height}>
        <Path d={linePath(points)} fill="none" stroke={color.faint} strokeWidth={2} strokeLinejoin="round" />
        <Path d={dotsPath(points.slice(-1))} stroke={color.accent} strokeWidth={7} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
