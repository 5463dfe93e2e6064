import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { useBodyWidth } from '@/hooks/useBodyWidth';
import { radius, space, textScale, typeSize } from '@/theme';

import { AppText } from './AppText';
import { PANEL_PADDING } from './Panel';
import { Touchable } from './Touchable';

const CHOSEN_TONES = { bold: 'onAccent', quiet: 'accent', tabs: 'accent' } as const;

export interface SegmentsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  /** What a screen reader says after each label. */
  hints?: Record<Option, string>;
  /** Undefined while the driver has yet to choose. */
  value: Option | undefined;
  onChange(option: Option): void;
  /** `quiet` is for a choice that should not draw the eye from the figures, and `tabs` for what a screen shows. */
  look?: keyof typeof CHOSEN_TONES;
  /** The room that it has. The inside of a card, unless given. */
  width?: number;
  size?: 'xs' | 'sm';
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

const EM_PER_LETTER = 0.54;

/** As many to a line as fit the longest label, and fill every line. */
function columnsFor(texts: readonly string[], fontSize: number, width: number): number {
  const widest = Math.max(...texts.map(({ length }) => length)) * fontSize * EM_PER_LETTER + space.xs;
  let columns = texts.length;
  while (columns > 1 && (columns * widest > width || texts.length % columns > 0)) columns--;
  return columns;
}

type SegmentProps<Option extends string> = Pick<
  SegmentsProps<Option>,
  'label' | 'onChange' | 'look' | 'size' | 'maxScale'
> & {
  option: Option;
  hint: string | undefined;
  isChosen: boolean;
  columns: number;
};

function Segment<Option extends string>(props: SegmentProps<Option>) {
  const { option, label, hint, isChosen, onChange, columns, look = 'bold', size, maxScale } = props;
  const styles = useStyles();
  const isQuiet = look === 'quiet';
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={hint}
      aria-checked={isChosen}
      onPress={() => !isChosen && onChange(option)}
      style={[
        styles.segment,
        { flexBasis: `${Math.floor(100 / columns)}%` },
        look === 'tabs' && styles.tab,
        isChosen && !isQuiet && styles[look],
      ]}
    >
      <AppText
        size={size}
        weight={isChosen ? 'semibold' : 'medium'}
        tone={isChosen ? CHOSEN_TONES[look] : 'detail'}
        maxScale={maxScale}
        style={[styles.text, isQuiet && styles.pill, isQuiet && isChosen && styles.chosenPill]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of choices of equal width. */
export function Segments<Option extends string>(props: SegmentsProps<Option>) {
  const { label, options, labels, hints, value, onChange, look = 'bold', width, size = 'sm', maxScale, style } = props;
  const styles = useStyles();
  const room = useBodyWidth() - 2 * PANEL_PADDING;
  const fontSize = typeSize[size] * Math.min(textScale(), maxScale ?? Infinity);
  const columns = columnsFor(
    options.map((option) => labels[option]),
    fontSize,
    width ?? room,
  );
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, look === 'bold' && styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={option}
          option={option}
          label={labels[option]}
          hint={hints?.[option]}
          isChosen={option === value}
          {...{ onChange, columns, look, size, maxScale }}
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
  tab: { borderRadius: 0, borderBottomWidth: 2, borderBottomColor: color.hairline },
  tabs: { borderBottomColor: color.accent },
  text: { textAlign: 'center' },
  pill: { paddingVertical: space.xs + 2, borderRadius: radius.dialog, overflow: 'hidden' },
  chosenPill: { backgroundColor: tint.accent },
}));
