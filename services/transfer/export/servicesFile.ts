import { oldestFirst, type Records } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { toDecimal } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import { odometerAt } from '@/domain/service-book/serviceReadings';
import { historyOf, serviceReadingsOf } from '@/services/store/derive';
import type { OutgoingFile } from '@/services/transfer/chosenFile';
import { vehicleNames } from '@/utils/vehicleNames';

import { csvFile, csvWriter, isInScope, type ExportScope } from './csv';
import { flag, HEADERS, SERVICE_HEADERS } from './format';

/** Each vehicle's services, oldest first. */
export function servicesFile(records: Records, scope: ExportScope, decimalSeparator: string, today: Day): OutgoingFile {
  const lines = oldestFirst(records.vehicles).flatMap((vehicle) => {
    const readings = serviceReadingsOf(records.services, vehicle.id, historyOf(records, vehicle.id));
    const services = readings.services.filter((service) => isInScope(service, scope)).reverse();
    return services.map((service) => ({ vehicle, service, reading: odometerAt(service, readings) }));
  });
  const { number, perUnit, write } = csvWriter(lines, decimalSeparator);
  const names = vehicleNames(records.vehicles);
  const contents = write([
    [HEADERS.vehicle, ({ vehicle }) => names.get(vehicle.id)!],
    [HEADERS.date, ({ service }) => service.date],
    [SERVICE_HEADERS.title, ({ service }) => service.title],
    ...perUnit('distanceUnit', HEADERS.odometer, ({ reading }) =>
      number(reading === null ? null : toDecimal(round(ratioOf(reading), 2))),
    ),
    [SERVICE_HEADERS.cost, ({ service }) => number(service.cost)],
    [HEADERS.currency, ({ vehicle }) => vehicle.currency],
    [HEADERS.note, ({ service }) => service.note ?? ''],
    [SERVICE_HEADERS.borrowed, ({ service, reading }) => flag(reading !== null && service.odometer === null)],
  ]);
  return csvFile('fuel-log-services', contents, records, scope, today);
}
