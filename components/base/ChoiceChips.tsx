import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme';

import { Button } from './Button';

export interface Choice {
  readonly label: string;
  readonly isChosen?: boolean;
  onPress(): void;
}

/** Chips that wrap. With a `label` they are one choice among them, and otherwise suggestions that fill in a field. */
export function ChoiceChips({ label, choices }: { label?: string; choices: readonly Choice[] }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.chips}>
      {choices.map(({ isChosen = false, ...choice }, i) => (
        <Button
          key={i}
          {...choice}
          {...(label && { role: 'radio', 'aria-checked': isChosen })}
          look={isChosen ? 'primary' : 'outline'}
          size="sm"
          style={[styles.chip, isChosen && styles.chosen]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chosen: { borderColor: 'transparent' },
  chip: {
    borderWidth: 1,
    borderRadius: radius.sheet,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    maxWidth: '100%',
  },
});
