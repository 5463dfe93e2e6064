import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { color, radius, space, tint } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  /** What a screen reader says after each label. */
  hints?: Record<Option, string>;
  value: Option;
  onChange(option: Option): void;
  size?: 'xs' | 'sm';
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Option extends string>(props: SegmentsProps<Option>) {
  const { label, options, labels, hints, value, onChange, size = 'sm', maxScale, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={labels[option]}
          accessibilityHint={hints?.[option]}
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <AppText size={size} weight="medium" tone={option === value ? 'onAccent' : 'detail'} maxScale={maxScale}>
            {labels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.input, backgroundColor: tint.detail },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm - 2,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: color.accent },
});
