import type { Question } from '@/contexts/OverlayContext';
import type { Service } from '@/services/domain/records';
import { jumpTo } from '@/services/domain/services';
import type { Logbook } from '@/services/store/derive';

/** Questions a newly entered reading that makes an odometer jump. Null if the driver goes back. */
export async function checkedService(
  service: Service,
  { history, vehicle, formats }: Logbook,
  ask: (question: Question<'save'>) => Promise<'save' | null>,
): Promise<Service | null> {
  const jump = service.isConfirmed ? null : jumpTo(service, history, vehicle.distanceUnit);
  if (jump === null) return service;
  const text = `It is ${formats.distance(jump)} past your last fill-up, and every reminder would count from it. Check for an extra digit.`;
  const answer = await ask({
    title: 'Check this reading',
    paragraphs: [{ heading: 'Odometer jump', text }],
    answers: [{ key: 'save', label: 'Save anyway' }],
    dismiss: 'Go back',
  });
  return answer && { ...service, isConfirmed: true };
}
