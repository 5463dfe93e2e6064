import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { FLOATING_CLEARANCE } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { yearsOf } from '@/domain/figures/periods';
import { space } from '@/theme';

import { FillUpRow } from './FillUpRow';
import { restoreFocusOrder } from './focusOrder';
import { logItemsOf, type LogItem } from './logItems';
import { LogLines } from './LogLines';
import { MonthHeader } from './MonthHeader';
import { useLogScroll } from './useLogScroll';

/** FlashList draws two rows at a time at first, and measures after each. */
const FIRST_DRAWING = { initialDrawBatchSize: 16 };

/** The list holds its first visible item still. A fixed key at the top lets a new row push the others down, into view. */
const keyOf = (item: LogItem, index: number) => (index === 0 ? 'top' : item.id);
const isRow = (item: LogItem | undefined) => item !== undefined && !('month' in item);
const typeOf = (item: LogItem) => ('month' in item ? 'month' : 'row');

export function FillUpList() {
  const { vehicle, history, months, locale } = useLogbook();
  const { openSheet, closeSheet } = useOverlay();
  const items = logItemsOf(history);
  const { list, savedId } = useLogScroll(items, vehicle.id);

  const years = yearsOf(months).reverse();
  function goTo(year: string) {
    closeSheet();
    const index = items.findIndex((item) => 'month' in item && item.month.startsWith(year));
    void list.current?.scrollToIndex({ index, animated: false });
  }
  function chooseYear() {
    const choices = years.map((year) => ({ label: locale.year(year), onPress: () => goTo(year) }));
    openSheet(t`Go to a year`, <ChoiceChips choices={choices} />);
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) =>
        'month' in item ? (
          <MonthHeader
            month={item.month}
            fillUps={months.get(item.month)!}
            onPress={years.length > 1 ? chooseYear : undefined}
          />
        ) : (
          <FillUpRow
            fillUp={item}
            history={history}
            opensCard={!isRow(items[index - 1])}
            closesCard={!isRow(items[index + 1])}
            isHighlighted={item.id === savedId}
          />
        )
      }
      ListHeaderComponent={LogLines}
      // Every mounted row takes part in a unit switch, so few are kept beyond the screen.
      drawDistance={120}
      maxItemsInRecyclePool={4}
      overrideProps={FIRST_DRAWING}
      onCommitLayoutEffect={() => restoreFocusOrder(list.current)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE } });
