import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { radius, space } from '@/theme';

interface Props {
  options: readonly string[];
  /** The field's text now. */
  value: string;
  onPick(text: string): void;
}

/** Chips that fill in a text field. */
export function Suggestions({ options, value, onPick }: Props) {
  return (
    <View style={styles.chips}>
      {options.map((text) => (
        <Button
          key={text}
          label={text}
          look={text === value ? 'primary' : 'quiet'}
          onPress={() => onPick(text)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { borderRadius: radius.sheet, paddingVertical: space.sm, maxWidth: '100%' },
});
