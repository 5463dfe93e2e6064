import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';
import type { Question } from '@/wording/questions/question';

import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layout';
import { ModalLayer } from './ModalLayer';

export function Dialog({ question, settle }: { question: Question; settle(key: unknown): void }) {
  const { title, paragraphs, answers, dismiss, isDismissFirst } = question;
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [height, setHeight] = useState(0);
  const look = answers.some((answer) => answer.look) ? 'quiet' : 'primary';
  const dismissal = <Button label={dismiss ?? t`Cancel`} look={look} onPress={() => settle(null)} />;
  return (
    <ModalLayer label={title} detail={paragraphs.map(({ text }) => text).join(' ')} onDismiss={() => settle(null)}>
      <View style={[styles.scrim, { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg }]}>
        <View style={styles.dialog}>
          {/* Focusable, so that a browser's focus starts on the question and not on an answer. */}
          <ScrollView
            tabIndex={0}
            persistentScrollbar
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_width, contentHeight) => setHeight(contentHeight)}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" aria-level={2} size="xl" weight="bold">
              {title}
            </AppText>
            {paragraphs.map(({ heading, text }, i) => (
              <View key={i} style={layout.lines}>
                {heading && <AppText weight="semibold">{heading}</AppText>}
                <AppText tone="detail">{text}</AppText>
              </View>
            ))}
          </ScrollView>
          {/* The text gives way first, so that the answers stay in sight. A line above them shows that it scrolls. */}
          <ScrollView
            persistentScrollbar
            style={[styles.answers, height > room + 1 && styles.ruled]}
            contentContainerStyle={styles.buttons}
          >
            {isDismissFirst && dismissal}
            {answers.map(({ key, ...button }, i) => (
              <Button key={i} {...button} onPress={() => settle(key)} />
            ))}
          </ScrollView>
          <View style={styles.foot}>{!isDismissFirst && dismissal}</View>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = themedStyles(({ color }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: color.scrim },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.dialog,
    backgroundColor: color.card,
  },
  scroll: { flexGrow: 0, flexShrink: 1000, minHeight: 90, outlineStyle: 'solid', outlineWidth: 0 },
  foot: { padding: space.xl, paddingTop: 0 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: color.inputBorder },
  content: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
  answers: { flexGrow: 0 },
  buttons: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.sm },
}));
