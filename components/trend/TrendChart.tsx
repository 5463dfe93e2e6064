import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { widthOfFigure } from '@/components/base/FittedText';
import { layout } from '@/components/base/layout';
import { useLocale } from '@/contexts/LocaleContext';
import { useLogbook } from '@/contexts/LogbookContext';
import type { Lifetime } from '@/services/domain/figures';
import { ratio } from '@/services/domain/ratio';
import { dateOf } from '@/services/domain/stops';
import type { EconomyUnit, Run } from '@/services/domain/units';
import { color, FIXED_TEXT_SCALE, space, textScale, tint, typeSize } from '@/theme';
import { UNIT_WORDS } from '@/utils/labels';

import { axisTicks, nearest, pathsThrough, plotter, type Series } from './chartGeometry';

/** Room around the plot for the selected point's ring. */
const INSET = 10;
const LABEL_HEIGHT = 20;

interface Props {
  series: Series;
  lifetime: Lifetime;
  unit: EconomyUnit;
  width: number;
  height: number;
  selected: number;
  onSelect(index: number): void;
}

/** Tanks are spaced evenly, so that those of one day each have a point of their own. */
export function TrendChart({ series: { tanks, drawn }, lifetime, unit, width, height, selected, onSelect }: Props) {
  const locale = useLocale();
  const { vehicle, formats } = useLogbook();
  const valueOf = plotter(vehicle, unit);
  const extremes = [valueOf(lifetime.best), valueOf(lifetime.worst)];
  const ticks = axisTicks(Math.min(...extremes), Math.max(...extremes));
  const places = ticks.every((tick) => tick % 10 === 0) ? 0 : 1;
  const labels = ticks.map((tick) => locale.number(ratio(BigInt(tick), 10n), places, places));

  const labelSize = typeSize.xs * Math.min(textScale(), FIXED_TEXT_SCALE);
  const gutter = Math.min(widthOfFigure(labels[labels.length - 1]!, labelSize), width / 2);
  const [left, right, floor] = [gutter + INSET, width - INSET, height - INSET];
  const [low, high] = [ticks[0]!, ticks[ticks.length - 1]!];
  const yOfTenths = (tenths: number) => floor - ((tenths - low) / (high - low)) * (floor - INSET);
  const yOf = (run: Run) => yOfTenths(valueOf(run) * 10);
  const pointOf = (index: number) => ({
    x: left + (index / (tanks.length - 1)) * (right - left),
    y: yOf(tanks[index]!),
  });

  const points = drawn.map(pointOf);
  const { line, fill, dots } = pathsThrough(points, floor);
  const across = (y: number) => `M${left} ${y}H${right}`;
  const mark = pointOf(selected);
  const isCrowded = tanks.length > 60;
  const pick = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(drawn[nearest(points, { x: nativeEvent.locationX, y: nativeEvent.locationY })]!);

  const [best, worst] = [lifetime.best, lifetime.worst].map((tank) => formats.economy(tank, unit).value);
  return (
    <View
      testID="trend-chart"
      accessible
      role="img"
      aria-label={`Chart of ${formats.count(tanks.length, 'tank')} in ${UNIT_WORDS[unit]}. Best ${best}, worst ${worst}.`}
    >
      <Svg width={width} height={height}>
        <Path d={fill} fill={tint.accent} />
        <Path d={ticks.map((tick) => across(yOfTenths(tick))).join('')} stroke={color.hairline} strokeDasharray="4 4" />
        <Path d={line} fill="none" stroke={color.accent} strokeWidth={isCrowded ? 1 : 2} strokeLinejoin="round" />
        <Path
          testID="trend-dots"
          d={dots}
          stroke={color.accent}
          strokeWidth={isCrowded ? 3 : 7}
          strokeLinecap="round"
        />
        <Path d={across(yOf(lifetime))} stroke={color.caution} strokeWidth={2} />
        <Circle cx={mark.x} cy={mark.y} r={7} fill={color.card} stroke={color.accent} strokeWidth={3} />
      </Svg>
      {ticks.map((tick, i) => (
        <AppText
          key={i}
          size="xs"
          tone="muted"
          maxScale={FIXED_TEXT_SCALE}
          style={[styles.tick, { width: gutter, top: yOfTenths(tick) - LABEL_HEIGHT / 2 }]}
        >
          {labels[i]}
        </AppText>
      ))}
      <View style={[layout.ends, { marginLeft: gutter }]}>
        {[tanks[0]!, tanks[tanks.length - 1]!].map((tank, i) => (
          <AppText key={i} size="xs" tone="muted" maxScale={FIXED_TEXT_SCALE}>
            {formats.date(dateOf(tank))}
          </AppText>
        ))}
      </View>
      <View
        testID="trend-touch"
        style={styles.touch}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', left: 0, height: LABEL_HEIGHT, paddingTop: space.xs / 2, textAlign: 'right' },
  touch: { position: 'absolute', inset: 0 },
});
