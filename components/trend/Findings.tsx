import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { VERDICT_LOOKS } from '@/components/stats/verdictLooks';
import { useLogbook } from '@/contexts/LogbookContext';
import { space } from '@/theme';
import { findingsOf, type Measure } from '@/wording/stats/trendFindings';

const LOOKS = {
  ...VERDICT_LOOKS,
  plain: { name: 'analytics-outline', tone: 'detail' },
  inDoubt: { name: 'help-circle', tone: 'caution' },
} as const;

/** What the chart shows, in words, given enough history. */
export function Findings({ measure }: { measure: Measure }) {
  const findings = findingsOf(useLogbook(), measure);
  if (findings.length === 0) return null;
  return (
    <View testID="trend-change" style={styles.list}>
      {findings.map(({ kind, text }) => (
        <View key={text} style={layout.row}>
          <Icon {...LOOKS[kind ?? 'plain']} />
          <AppText size="sm" weight="medium" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingTop: space.sm } });
