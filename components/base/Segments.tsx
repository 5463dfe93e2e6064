import { useState } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { useTextScale } from '@/contexts/TextScaleContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { radius, space, typeSize } from '@/theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const PILL_PADDING = space.xs + 2;
const CHOSEN_TONES = { bold: 'onAccent', quiet: 'accent' } as const;

export interface SegmentsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  /** What a screen reader says after each label. */
  hints?: Record<Option, string>;
  /** Undefined while the driver has yet to choose. */
  value: Option | undefined;
  onChange(option: Option): void;
  /** `quiet` is for a choice that should not draw the eye from the figures. */
  look?: keyof typeof CHOSEN_TONES;
  /** Each is only as wide as its label. */
  isCompact?: boolean;
  actsOnTouch?: TouchableProps['actsOnTouch'];
  size?: 'xs' | 'sm';
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** No script's single line is this many times its font size, and two lines of any are more. */
const TWO_LINES = 2;

/** The next fewer to a line that fill every line. */
function fewerThan(columns: number, count: number): number {
  let fewer = Math.max(columns - 1, 1);
  while (count % fewer > 0) fewer--;
  return fewer;
}

type SegmentProps<Option extends string> = Pick<
  SegmentsProps<Option>,
  'label' | 'onChange' | 'look' | 'actsOnTouch' | 'size' | 'maxScale'
> & {
  option: Option;
  hint: string | undefined;
  isChosen: boolean;
  /** Null if it is only as wide as its label. */
  columns: number | null;
  onWrap(columns: number): void;
};

function Segment<Option extends string>(props: SegmentProps<Option>) {
  const {
    option,
    label,
    hint,
    isChosen,
    onChange,
    columns,
    onWrap,
    look = 'bold',
    size = 'sm',
    maxScale = Infinity,
  } = props;
  const styles = useStyles();
  const isQuiet = look === 'quiet';
  const fontSize = typeSize[size] * Math.min(useTextScale(), maxScale);
  function checkFit({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (columns && layout.height - 2 * PILL_PADDING > TWO_LINES * fontSize) onWrap(columns);
  }
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={hint}
      aria-checked={isChosen}
      actsOnTouch={props.actsOnTouch}
      onPress={() => !isChosen && onChange(option)}
      style={[
        styles.segment,
        columns === null ? styles.compact : { flexBasis: `${Math.floor(100 / columns)}%` },
        isChosen && !isQuiet && styles.bold,
      ]}
    >
      <AppText
        size={size}
        weight={isChosen ? 'semibold' : 'medium'}
        tone={isChosen ? CHOSEN_TONES[look] : 'detail'}
        maxScale={props.maxScale}
        onLayout={checkFit}
        style={[styles.text, columns === null && styles.compactText, isQuiet && isChosen && styles.chosenPill]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of choices of equal width. If a label is seen to wrap, fewer share a line. */
export function Segments<Option extends string>(props: SegmentsProps<Option>) {
  const { label, options, labels, hints, value, onChange, look = 'bold', isCompact, size, maxScale, style } = props;
  const styles = useStyles();
  const room = useBodyWidth() / useTextScale();
  const [fit, setFit] = useState({ room, columns: options.length });
  const columns = fit.room === room ? fit.columns : options.length;
  const onWrap = (tooMany: number) => tooMany > 1 && setFit({ room, columns: fewerThan(tooMany, options.length) });
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, look === 'bold' && styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={option}
          option={option}
          label={labels[option]}
          hint={hints?.[option]}
          isChosen={option === value}
          actsOnTouch={props.actsOnTouch}
          columns={isCompact ? null : columns}
          {...{ onChange, onWrap, look, size, maxScale }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ color, tint }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: radius.input, backgroundColor: tint.detail },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.input },
  bold: { backgroundColor: color.accent },
  compact: { flexGrow: 0, maxWidth: '100%' },
  compactText: { paddingHorizontal: space.sm },
  text: { textAlign: 'center', paddingVertical: PILL_PADDING, borderRadius: radius.dialog, overflow: 'hidden' },
  chosenPill: { backgroundColor: tint.accent },
}));
