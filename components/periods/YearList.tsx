import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePanelStyles } from '@/components/base/Panel';
import { useLogbook } from '@/contexts/LogbookContext';
import { ALL_TIME } from '@/domain/figures/periods';
import { yearsWithCosts } from '@/domain/service-book/runningCosts';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { space } from '@/theme';

import { YearRow } from './YearRow';

const ROWS_ON_A_SCREEN = 11;

/** Every year with a fill-up or a cost, newest first, and under them their whole. */
export function YearList() {
  const { months } = useLogbook();
  const { list, divided } = usePanelStyles();
  const scroll = useRef<FlatList<string>>(null);
  const opening = useRef<number | null>(null);
  const years = yearsWithCosts(months, useServiceReadings()).reverse();
  // A working is taller than half of a small screen, so the row that opens it goes to the top.
  function reveal() {
    if (opening.current !== null) scroll.current?.scrollToIndex({ index: opening.current });
    opening.current = null;
  }
  return (
    <FlatList
      ref={scroll}
      data={years.length > 1 ? [...years, ALL_TIME] : years}
      keyExtractor={(name) => `in ${name}`}
      initialNumToRender={ROWS_ON_A_SCREEN}
      windowSize={5}
      onContentSizeChange={reveal}
      contentContainerStyle={[list, styles.card]}
      renderItem={({ item, index }) => (
        <View style={index > 0 && divided}>
          <YearRow name={item} onOpen={() => (opening.current = index)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { margin: space.lg, marginTop: space.sm } });
