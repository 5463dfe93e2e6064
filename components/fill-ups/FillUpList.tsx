import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { FLOATING_CLEARANCE } from '@/components/base/Button';
import { useLogbook } from '@/contexts/LogbookContext';
import { space } from '@/theme';

import { FillUpRow } from './FillUpRow';
import { logRows, type LogRow } from './logRows';
import { WaitingBanner } from './WaitingBanner';

const keyOf = (row: LogRow) => row.fillUp.id;

export function FillUpList() {
  const navigation = useNavigation();
  const { history, formats } = useLogbook();
  const list = useRef<FlatList<LogRow>>(null);
  useScrollToTop(list);

  const rows = useMemo(() => logRows(history.stops), [history]);
  const open = useCallback((id: string) => navigation.navigate('FillUp', { id }), [navigation]);
  const renderRow = useCallback<ListRenderItem<LogRow>>(
    ({ item }) => <FillUpRow row={item} formats={formats} onOpen={open} />,
    [formats, open],
  );
  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={WaitingBanner}
      // Every mounted row takes part in a unit switch, so few are kept beyond the screen.
      initialNumToRender={7}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE },
});
