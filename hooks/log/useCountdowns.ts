import { useLogbookOf } from '@/contexts/LogbookContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useToday } from '@/contexts/TodayContext';
import type { Countdown } from '@/domain/service-book/reminders';
import { countdownsOf } from '@/services/store/derive';

/** The active vehicle's reminders, most urgent first. */
export function useCountdowns(): readonly Countdown[] {
  const logbook = useLogbookOf();
  const reminders = useFromStore(({ records }) => records.reminders);
  const services = useFromStore(({ records }) => records.services);
  const today = useToday();
  return logbook ? countdownsOf({ reminders, services }, logbook.vehicle, logbook.history, today) : [];
}
