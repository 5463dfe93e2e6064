import { msg } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { translated } from '@/utils/translated';

import { IconButton } from './Button';
import { layout } from './layout';

const PREVIOUS = translated({
  year: msg`Previous year`,
  tank: msg`Previous tank`,
  price: msg`Previous price`,
  fillUp: msg`Previous fill-up`,
});
const NEXT = translated({
  year: msg`Next year`,
  tank: msg`Next tank`,
  price: msg`Next price`,
  fillUp: msg`Next fill-up`,
});

interface Props {
  /** What it is a series of. */
  noun: keyof typeof NEXT;
  index: number;
  count: number;
  onChange(index: number): void;
}

/** One of a series, between the buttons that step through it. */
export function Stepper({ noun, index, count, onChange, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.row}>
      <IconButton
        label={PREVIOUS[noun]}
        icon="chevron-back"
        repeats
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View style={layout.fill}>{children}</View>
      <IconButton
        label={NEXT[noun]}
        icon="chevron-forward"
        repeats
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
