import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AlertLine } from '@/components/base/AlertLine';
import { IconButton } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { useLocale } from '@/contexts/LocaleContext';
import { useWrites } from '@/hooks/log/useWrites';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useSaveBackup } from '@/hooks/transfer/useSaveBackup';
import { dismissBackupReminder } from '@/services/store/edits/everything';

/** Says how many fill-ups aren't backed up, and saves one when pressed. */
export function BackupLine({ count }: { count: number }) {
  const locale = useLocale();
  const saveBackup = useSaveBackup();
  const { commit } = useWrites();
  const { run } = useOneAtATime();
  const n = locale.integer(count);
  return (
    <View style={styles.row}>
      <AlertLine
        testID="backup-reminder"
        tone="accent"
        icon="share-outline"
        label={plural(count, { one: `${n} fill-up isn't backed up`, other: `${n} fill-ups aren't backed up` })}
        accessibilityHint={t`Saves a backup`}
        onPress={() => run(saveBackup)}
        style={layout.fill}
      />
      <IconButton
        label={t`Dismiss the backup reminder`}
        icon="close"
        tone="detail"
        onPress={() => commit(dismissBackupReminder)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
