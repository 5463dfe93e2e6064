import { plural } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { UnreadableLine } from '@/components/damage/UnreadableLine';
import { DoubtsLine } from '@/components/doubts/DoubtsLine';
import { DueLine } from '@/components/reminders/DueLine';
import { RetiredLine } from '@/components/vehicles/RetiredLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useFromStore, useRecords } from '@/contexts/StoreContext';
import { backupReminderOf } from '@/domain/log/backupNeed';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import { FIXED_TEXT_SCALE, space } from '@/theme';
import { waitingText } from '@/wording/log/waiting';

import { BackupLine } from './BackupLine';
import { WaitingBanner } from './WaitingBanner';

/** Whatever needs the driver, most pressing first. */
function useLines() {
  const logbook = useLogbook();
  const hasUnreadable = useFromStore(({ unreadable }) => unreadable.length > 0);
  const isDue = useCountdowns().some(({ status }) => status !== 'ok');
  const { fillUps, backedUpUntil, backedUpBeyond, backupReminderFrom } = useRecords();
  const notBackedUp = backupReminderOf({ fillUps, backedUpUntil, backedUpBeyond, backupReminderFrom });
  const waiting = !logbook.vehicle.isRetired && waitingText(logbook);
  return [
    hasUnreadable && <UnreadableLine key="unreadable" />,
    logbook.doubts.byFillUp.size > 0 && <DoubtsLine key="doubts" />,
    isDue && <DueLine key="due" />,
    notBackedUp !== null && <BackupLine key="backup" count={notBackedUp} />,
    waiting && <WaitingBanner key="waiting" text={waiting} />,
  ].filter(Boolean);
}

/** Above the Log's rows: one line, and a button for any others. Usually there is none. */
export function LogLines() {
  const { vehicle, formats } = useLogbook();
  const [first, ...others] = useLines();
  const [openFor, setOpenFor] = useState<string | null>(null);
  const isOpen = openFor === vehicle.id;
  const [count, n] = [others.length, formats.integer(others.length)];
  return (
    <View style={styles.lines}>
      {vehicle.isRetired && <RetiredLine />}
      {first && (
        <View style={styles.first}>
          <View style={layout.fill}>{first}</View>
          {count > 0 && !isOpen && (
            <Button
              label={plural(count, { one: `${n} more message`, other: `${n} more messages` })}
              text={`+${n}`}
              size="sm"
              maxScale={FIXED_TEXT_SCALE}
              onPress={() => setOpenFor(vehicle.id)}
            />
          )}
        </View>
      )}
      {isOpen && others}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm }, first: { flexDirection: 'row', gap: space.sm } });
