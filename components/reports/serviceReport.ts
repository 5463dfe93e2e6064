import { t } from '@lingui/core/macro';

import { isSameText, type Service } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import type { Countdown, CountdownContext } from '@/domain/service-book/reminders';
import { costOf } from '@/domain/service-book/runningCosts';
import { currentOdometer, type Readings } from '@/domain/service-book/serviceReadings';
import type { Report, Table } from '@/services/printing/report';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';
import { intervalText, nextDueText, remainingParts, serviceReadingText, visitText } from '@/wording/countdowns';
import { STATUS_LABELS } from '@/wording/labels';

export function serviceTable(
  services: readonly Service[],
  readings: Readings,
  formats: Formats,
  hasCosts: boolean,
): Table {
  return {
    columns: [t`Date`, t`Title`, t`Odometer`, ...(hasCosts ? [t`Cost`] : [])],
    textColumns: 2,
    rows: services.map((service) => ({
      cells: [
        formats.date(service.date),
        service.title,
        serviceReadingText(service, readings, formats) ?? '',
        ...(hasCosts ? [service.cost === null ? '' : formats.money(exact(service.cost))] : []),
      ],
      remark: dotted(visitText(service, readings), service.note),
    })),
  };
}

interface Choices {
  readonly hasCosts: boolean;
  /** In any capitals. Reminders of these titles are left out too. */
  readonly titlesLeftOut: readonly string[];
}

/** The vehicle's record, for a buyer. */
export function serviceReport(
  { vehicle, formats }: Logbook,
  context: CountdownContext,
  countdowns: readonly Countdown[],
  { hasCosts, titlesLeftOut }: Choices,
): Report {
  const isShown = ({ title }: { title: string }) => !titlesLeftOut.some((other) => isSameText(other, title));
  const services = context.services.filter(isShown);
  const cost = hasCosts ? costOf(services) : null;
  const due = countdowns.filter(({ reminder }) => isShown(reminder));
  return {
    title: vehicle.name,
    subtitle: t`Printed from Fuel Log on ${{ date: formats.date(context.today) }}`,
    summary: [
      { label: t`Odometer`, value: formats.reading(currentOdometer(context)) },

      ...(cost === null ? [] : [{ label: t`Cost`, value: formats.money(cost) }]),
    ],
    notes: [],
    sections: [
      { heading: t`Service history`, ...serviceTable(services, context, formats, hasCosts) },
      {
        heading: t({ message: 'Due next', comment: 'A heading over the reminders, with when each falls due.' }),
        columns: [t`Title`, ''],
        rows: due.map((one) => ({
          cells: [
            one.reminder.title,
            one.lacks
              ? dotted(...remainingParts(one, formats, context.today).map(({ text }) => text))
              : nextDueText(one, formats),
          ],
          remark: dotted(intervalText(one.reminder, formats), one.status !== 'ok' && STATUS_LABELS[one.status]),
        })),
      },
    ],
  };
}
