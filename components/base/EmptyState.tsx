import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import type { TouchableProps } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  action?: Pick<TouchableProps, 'label' | 'onPress'>;
  /** Lesser ways on, under the action. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed, and says what to do next. */
export function EmptyState({ icon, title, text, action, children }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.content} tabIndex={action ? undefined : 0}>
      <Icon name={icon} size={48} />
      <AppText role="heading" aria-level={1} size="xl" weight="bold" style={layout.centredText}>
        {title}
      </AppText>
      <AppText tone="detail" style={layout.centredText}>
        {text}
      </AppText>
      {action && <Button look="primary" style={styles.action} {...action} />}
      {children && <View style={styles.more}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  more: { alignSelf: 'stretch', gap: space.sm },
  action: { alignSelf: 'stretch', marginTop: space.sm },
});
