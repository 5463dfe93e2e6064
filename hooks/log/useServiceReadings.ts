import { useLogbook } from '@/contexts/LogbookContext';
import { useFromStore } from '@/contexts/StoreContext';
import type { Readings } from '@/domain/service-book/serviceReadings';
import { serviceReadingsOf } from '@/services/store/derive';

/** The screen's vehicle's services, newest first, with the readings that go with them. */
export function useServiceReadings(): Readings {
  const { vehicle, history } = useLogbook();
  const services = useFromStore(({ records }) => records.services);
  return serviceReadingsOf(services, vehicle.id, history);
}
