import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { spendOn } from '@/domain/log/fuel';
import type { FillUp } from '@/domain/log/records';
import { space, TARGET } from '@/theme';

interface Props {
  month: string;
  fillUps: readonly FillUp[];
  onPress: (() => void) | undefined;
}

/** A month and its spend. In a log of several years, it opens the list of them. */
export function MonthHeader({ month, fillUps, onPress }: Props) {
  const { locale, formats } = useLogbook();
  const spend = spendOn(fillUps);
  const [name, total] = [locale.month(month, 'long'), spend === null ? '' : formats.money(spend)];
  const content = (
    <>
      <View style={styles.name}>
        <AppText weight="bold" style={layout.shrink}>
          {name}
        </AppText>
        {onPress && <Icon name="chevron-down" size={14} />}
      </View>
      <Detail weight="semibold" style={layout.shrink}>
        {total}
      </Detail>
    </>
  );
  return onPress ? (
    <Touchable
      testID="month-header"
      label={`${name}, ${total}`}
      accessibilityHint={t`Goes to another year`}
      onPress={onPress}
      style={[layout.ends, styles.header]}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="month-header" accessible style={[layout.ends, styles.header]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET,
    alignContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingTop: space.xs,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
