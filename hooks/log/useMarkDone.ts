import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, type Reminder } from '@/domain/log/records';
import type { Countdown } from '@/domain/service-book/reminders';
import { nextRenewal } from '@/domain/service-book/renewals';
import { odometerAt } from '@/domain/service-book/serviceReadings';
import { countdownContextOf } from '@/services/store/derive';
import { markDone, renewalAmong } from '@/services/store/edits/reminders';
import { identityOf } from '@/services/store/identity';
import { today } from '@/utils/clock';
import { shortName } from '@/utils/text';
import { earlyRenewalQuestion } from '@/wording/questions/services';

import { useWrites } from './useWrites';

/** After Mark done the rows keep their places for this long, so that a second tap cannot reach another reminder. */
const HOLD_MS = 2000;

export function useMarkDone(countdowns: readonly Countdown[]) {
  const store = useStore();
  const navigation = useNavigation();
  const { vehicle, formats } = useLogbook();
  const { ask } = useOverlay();
  const { commit, offerUndo } = useWrites();
  const [held, setHeld] = useState<{ order: string[]; doneId: string } | null>(null);
  useEffect(() => {
    const timer = held && setTimeout(setHeld, HOLD_MS, null);
    return () => clearTimeout(timer ?? undefined);
  }, [held]);

  const placeOf = ({ reminder }: Countdown) => held?.order.indexOf(reminder.id) ?? 0;
  const rows = [...countdowns].sort((a, b) => placeOf(a) - placeOf(b));

  async function onDone(reminder: Reminder): Promise<void> {
    const { id: reminderId } = reminder;
    const renewal = renewalAmong(store.records.services, reminder, today());
    const answer = !renewal || renewal.isNear ? 'move' : await ask(earlyRenewalQuestion(reminder, renewal, formats));
    if (!answer) return;
    setHeld({ order: rows.map(({ reminder }) => reminder.id), doneId: reminderId });
    const identity = identityOf();
    const stored = await commit(markDone(identity, reminderId, today(), answer === 'move' ? renewal?.movesTo : null));
    if (!stored) return setHeld(null);
    const { records } = store;
    const context = countdownContextOf(records, vehicle, today());
    const reading = odometerAt(byId(records.services, identity.id)!, context);
    const title = shortName(reminder.title);
    const notice = reminder.isFixedDate
      ? t`${title} done today, next due ${{ date: formats.date(nextRenewal(reminder, context.services)) }}`
      : reading === null
        ? t`${title} done today, with no reading yet`
        : t`${title} done today at ${{ reading: formats.distance(reading) }}`;
    const edit = { label: t`Edit`, onPress: () => navigation.navigate('Service', { id: identity.id }) };
    offerUndo(notice, stored, edit);
  }

  return { rows, onDone, justDoneId: held?.doneId };
}
