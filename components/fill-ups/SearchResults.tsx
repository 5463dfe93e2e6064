import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { LiveText } from '@/components/base/LiveText';
import { TextBox } from '@/components/form/TextBox';
import { useLogbook } from '@/contexts/LogbookContext';
import type { FillUp } from '@/domain/log/records';
import { prepareSearch, search } from '@/services/store/search';
import { space } from '@/theme';
import { dotted } from '@/utils/text';
import { unpricedNote } from '@/wording/stats/periods';

import { FillUpRow } from './FillUpRow';

/** Once the screen has been drawn, and before the first key. */
const PREPARE_MS = 100;

/** By position, so that a keystroke gives each mounted row another fill-up and mounts none. */
const keyOf = (_fillUp: FillUp, index: number) => String(index);

export function SearchResults() {
  const logbook = useLogbook();
  const { history, formats } = logbook;
  const [query, setQuery] = useState('');
  const { fillUps, volume, cost, unpriced } = search(logbook, query);
  useEffect(() => {
    const timer = setTimeout(prepareSearch, PREPARE_MS, logbook);
    return () => clearTimeout(timer);
  }, [logbook]);
  const total = dotted(
    formats.count(fillUps.length, 'fill-up'),
    volume > 0 && formats.volumeSum(volume),
    cost > 0 && formats.money(cost),
  );
  return (
    <>
      <View style={styles.top}>
        <TextBox
          label={t`Search fill-ups`}
          placeholder={t`Note, station, date or amount`}
          autoFocus
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
        <LiveText testID="search-total" weight="semibold">
          {total}
        </LiveText>
        {cost > 0 && unpriced > 0 && <Detail tone="muted">{unpricedNote(unpriced, formats)}</Detail>}
        {fillUps.length === 0 && <Detail tone="muted">{t`Try fewer words, or type a number in full.`}</Detail>}
      </View>
      <FlashList
        data={fillUps}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <FillUpRow
            fillUp={item}
            history={history}
            opensCard={index === 0}
            closesCard={index === fillUps.length - 1}
            isHighlighted={false}
          />
        )}
        drawDistance={0}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
