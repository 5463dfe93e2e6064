import type { Paragraph, Question } from '@/contexts/OverlayContext';
import type { Service } from '@/services/domain/records';
import type { CountdownContext } from '@/services/domain/reminders';
import { clashWith, jumpTo } from '@/services/domain/serviceReadings';
import type { Formats } from '@/utils/formats';

function doubtAbout(service: Service, context: CountdownContext, formats: Formats): Paragraph | undefined {
  const jump = jumpTo(service, context.history, context.distanceUnit);
  if (jump !== null) {
    const text = `It is ${formats.distance(jump)} past your last fill-up, and every reminder would count from it. Check for an extra digit.`;
    return { heading: 'Odometer jump', text };
  }
  const clash = clashWith(service, context);
  return (
    clash && {
      heading: 'Odometer must increase with date',
      text: `Your log has ${formats.distance(clash.odometer)} on ${formats.date(clash.date)}. Check the reading on the day of this service.`,
    }
  );
}

/** Questions a newly entered reading that does not fit the log. Null if the driver goes back. */
export async function checkedService(
  service: Service,
  context: CountdownContext,
  formats: Formats,
  ask: (question: Question<'save'>) => Promise<'save' | null>,
): Promise<Service | null> {
  const doubt = !service.isConfirmed && doubtAbout(service, context, formats);
  if (!doubt) return service;
  const answer = await ask({
    title: 'Check this reading',
    paragraphs: [doubt],
    answers: [{ key: 'save', label: 'Save anyway' }],
    dismiss: 'Go back',
  });
  return answer && { ...service, isConfirmed: true };
}
