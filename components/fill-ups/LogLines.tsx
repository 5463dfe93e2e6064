import { StyleSheet, View } from 'react-native';

import { UnreadableLine } from '@/components/damage/UnreadableLine';
import { DoubtsLine } from '@/components/doubts/DoubtsLine';
import { DueLine } from '@/components/reminders/DueLine';
import { RetiredLine } from '@/components/vehicles/RetiredLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { space } from '@/theme';

import { BackupLine } from './BackupLine';
import { WaitingBanner } from './WaitingBanner';

/** Above the Log's rows, whatever needs the driver. Usually nothing does. */
export function LogLines() {
  const { isRetired } = useLogbook().vehicle;
  return (
    <View style={styles.lines}>
      {isRetired && <RetiredLine />}
      <UnreadableLine />
      <DoubtsLine />
      <DueLine />
      <BackupLine />
      {!isRetired && <WaitingBanner />}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm } });
