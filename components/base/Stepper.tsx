import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { layout } from './layout';

interface Props {
  /** As in "Previous year". */
  noun: string;
  index: number;
  count: number;
  onChange(index: number): void;
}

/** One of a series, between the buttons that step through it. */
export function Stepper({ noun, index, count, onChange, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.row}>
      <IconButton
        label={`Previous ${noun}`}
        icon="chevron-back"
        repeats
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View style={layout.fill}>{children}</View>
      <IconButton
        label={`Next ${noun}`}
        icon="chevron-forward"
        repeats
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
