import type { Day } from '@/services/domain/days';
import { toDecimal } from '@/services/domain/decimal';
import { ratioOf, round } from '@/services/domain/ratio';
import { oldestFirst, type Records } from '@/services/domain/records';
import { odometerAt } from '@/services/domain/serviceReadings';
import { historyOf, serviceReadingsOf } from '@/services/store/derive';
import { vehicleNames } from '@/utils/vehicleNames';

import type { OutgoingFile } from '../chosenFile';

import { flag, HEADERS, SERVICE_HEADERS } from './layout';
import { csvFile, isInScope, tableOf, type ExportScope } from './table';

/** Each vehicle's services, oldest first. */
export function servicesFile(records: Records, scope: ExportScope, decimalMark: string, today: Day): OutgoingFile {
  const lines = oldestFirst(records.vehicles).flatMap((vehicle) => {
    const readings = serviceReadingsOf(records.services, vehicle.id, historyOf(records, vehicle.id));
    const services = readings.services.filter((service) => isInScope(service, scope)).reverse();
    return services.map((service) => ({ vehicle, service, reading: odometerAt(service, readings) }));
  });
  const { number, perUnit, write } = tableOf(lines, decimalMark);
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
