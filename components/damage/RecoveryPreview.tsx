import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Detail, Heading } from '@/components/base/AppText';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { JoinedVehicle } from '@/components/transfer/JoinedVehicle';
import { useLocale } from '@/contexts/LocaleContext';
import type { Additions } from '@/domain/pairing/meeting';
import type { Recovery } from '@/hooks/recovery/useRecovery';
import { useBackupPreview } from '@/hooks/transfer/useBackupPreview';
import { space } from '@/theme';
import { sentences } from '@/utils/text';
import { setAsideText } from '@/wording/failures';
import { contentsOf } from '@/wording/questions/backups';

interface Props extends Recovery {
  busyWith: string | null;
  onRecover(additions: Additions): void;
  onCancel(): void;
}

/** The newest copy, and whatever the damaged file would add to it. */
export function RecoveryPreview({ copy, file, copiedAt, busyWith, onRecover, onCancel }: Props) {
  const locale = useLocale();
  const { vehicles, additions, answers, answer } = useBackupPreview(file, copy, 'theirs');
  const adding = vehicles.filter(
    ({ isNew, meeting }) => isNew || !meeting || meeting.alike.length + meeting.fresh.length > 0,
  );
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={[layout.body, styles.top]}>
        <Panel testID="recovery">
          <Heading size="lg">{t`Recover your log?`}</Heading>
          <AppText tone="detail">
            {copiedAt === null
              ? t`There is no earlier copy, so this is only what can still be read. It may be incomplete.`
              : sentences(
                  t`The newest copy was made on ${{ dateAndTime: locale.moment(new Date(copiedAt)) }}.`,
                  t`It holds ${{ records: contentsOf(copy, locale) }}.`,
                  adding.length > 0
                    ? t`What can still be read of the damaged file is added to it.`
                    : t`Nothing newer can be read from the damaged file.`,
                )}
          </AppText>
          <Detail>{setAsideText()}</Detail>
        </Panel>
        {adding.map((one) => (
          <JoinedVehicle
            key={one.source.id}
            preview={one}
            destinations={copy.vehicles}
            answers={answers.get(one.source.id) ?? {}}
            onAnswer={answer}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Busy text={busyWith} />
        <Button
          label={t({
            message: 'Recover',
            comment: 'A button that rebuilds a damaged log. Not the same as restoring a backup.',
          })}
          look="primary"
          disabled={!additions}
          onPress={() => onRecover(additions!)}
        />
        <Button label={t`Cancel`} look="plain" onPress={() => !busyWith && onCancel()} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.lg },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
