import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import type { Service } from '@/domain/log/records';
import type { ServiceDoubt } from '@/domain/service-book/serviceDoubts';
import { serviceDoubtQuestion } from '@/wording/questions/services';

/** Gives a function that asks about a service's doubt, if it has one. That resolves to null if the driver goes back. */
export function useServiceCheck() {
  const { formats } = useLogbook();
  const { ask } = useOverlay();
  return async function check(service: Service, doubt: ServiceDoubt | null): Promise<Service | null> {
    if (!doubt) return service;
    const answer = await ask(serviceDoubtQuestion(doubt, formats, service.odometer !== null));
    return answer && { ...service, isConfirmed: true };
  };
}
