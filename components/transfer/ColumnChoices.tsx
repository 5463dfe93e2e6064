import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Detail, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { Touchable } from '@/components/base/Touchable';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { MEANINGS, missingMeanings, withMeaning, type Columns } from '@/services/transfer/import/meanings';
import type { Table } from '@/services/transfer/import/tables/table';
import { columnName, MEANING_LABELS, samplesOf } from '@/wording/import/columns';

const MOST_COLUMNS = 100;

interface Props {
  table: Table;
  columns: Columns;
  /** Those of words that join the note. */
  noted: readonly number[];
  onChange(columns: Columns): void;
}

/** A spreadsheet's columns, each with sample cells and what it is taken to hold. */
export function ColumnChoices({ table, columns, noted, onChange }: Props) {
  const { listRow } = usePanelStyles();
  const { openSheet, closeSheet } = useOverlay();
  const missing = missingMeanings(columns);
  const [showsAll, setShowsAll] = useState(missing.length > 0);
  const all = table.header.slice(0, MOST_COLUMNS).map((_, index) => ({
    index,
    name: columnName(table, index),
    samples: samplesOf(table, index),
    meaning:
      MEANINGS.find((meaning) => columns[meaning] === index) ?? (noted.includes(index) ? ('note' as const) : null),
  }));
  const shown = all.filter(({ meaning }) => showsAll || meaning);
  const count = all.length - shown.length;
  const n = useLocale().integer(count);

  function choose({ index, name, meaning }: (typeof all)[number]) {
    const choices = [...MEANINGS, null].map((option) => ({
      label: option ? MEANING_LABELS[option] : t`Not used`,
      isChosen: option === meaning,
      onPress() {
        closeSheet();
        setShowsAll(true);
        onChange(withMeaning(columns, index, option));
      },
    }));
    openSheet(t`What is in “${name}”?`, <ChoiceChips label={t`Column`} choices={choices} />);
  }

  return (
    <>
      <Heading>{t`Columns`}</Heading>
      {missing.length > 0 && (
        <AppText tone="caution" weight="semibold">
          {missing.length > 1
            ? t`Choose a column for the date and volume.`
            : missing[0] === 'date'
              ? t`Choose a column for the date.`
              : t`Choose a column for the volume.`}
        </AppText>
      )}
      <PanelList>
        {shown.map((column) => {
          const meaning = column.meaning ? MEANING_LABELS[column.meaning] : t`Not used`;
          return (
            <Touchable
              key={column.index}
              testID="import-column"
              label={`${column.name}: ${meaning}`}
              onPress={() => choose(column)}
              style={[layout.row, listRow]}
            >
              <View style={layout.fill}>
                <View style={layout.ends}>
                  <AppText size="sm" weight="semibold" style={layout.shrink}>
                    {column.name}
                  </AppText>
                  <Detail weight="semibold" tone={column.meaning ? 'accent' : 'muted'} style={layout.shrink}>
                    {meaning}
                  </Detail>
                </View>
                <Detail tone="muted">
                  {column.samples.join(' · ') ||
                    t({ message: 'Empty', comment: 'An adjective: a spreadsheet column with nothing in it.' })}
                </Detail>
              </View>
              <Icon name="chevron-down" size={16} tone="muted" />
            </Touchable>
          );
        })}
        {shown.length < all.length && (
          <Button
            look="plain"
            size="sm"
            label={plural(count, { one: `Show ${n} not used`, other: `Show ${n} not used` })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </PanelList>
    </>
  );
}
