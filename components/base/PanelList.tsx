import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { usePanelStyles } from './Panel';

/** One card of rows, with a hairline between them. */
export function PanelList({ children }: PropsWithChildren) {
  const { list, divided } = usePanelStyles();
  return (
    <View style={list}>
      {Children.toArray(children).map((row, i) => (
        <View key={(row as { key?: string }).key} style={i > 0 && divided}>
          {row}
        </View>
      ))}
    </View>
  );
}
