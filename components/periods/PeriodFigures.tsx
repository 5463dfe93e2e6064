import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { useIsRowStacked, LeadEconomy, RowLead } from '@/components/economy/LeadEconomy';
import { space } from '@/theme';
import type { PeriodText } from '@/wording/stats/periods';

/** Laid out as a fill-up is: the economy leads, the distance is under the title, and money is on the right. */
export function PeriodFigures({ text, icon }: { text: PeriodText; icon?: ReactNode }) {
  const { title, average, formats, amounts, spend, costPerDistance, notes, doubt } = text;
  const isStacked = useIsRowStacked();
  return (
    <View style={[styles.row, !isStacked && layout.row]}>
      <RowLead>
        {average ? (
          <LeadEconomy fuelUse={average} formats={formats} isInDoubt={text.isAverageInDoubt} />
        ) : (
          <Detail size="lg" tone="muted">
            –
          </Detail>
        )}
      </RowLead>
      <View style={[!isStacked && layout.fill, styles.lines]}>
        <View style={layout.ends}>
          <View style={styles.title}>
            <AppText weight="semibold" style={layout.shrink}>
              {title}
            </AppText>
            {icon}
          </View>
          <AppText weight="semibold" style={layout.end}>
            {spend}
          </AppText>
        </View>
        <View style={layout.ends}>
          <Detail style={layout.shrink}>{amounts}</Detail>
          <Detail style={layout.end}>{costPerDistance}</Detail>
        </View>
        {notes.map((note) => (
          <Detail key={note} tone="muted">
            {note}
          </Detail>
        ))}
        {doubt && <DoubtChip doubt={doubt} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  lines: { gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
