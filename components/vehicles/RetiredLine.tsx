import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { themedStyles } from '@/contexts/ThemeContext';
import { useBringBack } from '@/hooks/log/useBringBack';
import { FIXED_TEXT_SCALE, radius, space } from '@/theme';

/** Heads a retired vehicle's Log, so that nobody takes it for the one at the pump. */
export function RetiredLine() {
  const styles = useStyles();
  const bringBack = useBringBack();
  return (
    <View testID="retired" style={[layout.row, styles.line]}>
      <Icon name="archive-outline" size={18} tone="detail" />
      <Detail weight="semibold" maxScale={FIXED_TEXT_SCALE} style={layout.fill}>{t`This vehicle is retired`}</Detail>
      <Button {...bringBack} look="plain" size="sm" maxScale={FIXED_TEXT_SCALE} style={layout.shrink} />
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  line: { paddingLeft: space.md, paddingRight: space.xs, borderRadius: radius.card, backgroundColor: color.card },
}));
