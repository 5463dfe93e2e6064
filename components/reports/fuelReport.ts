import { t } from '@lingui/core/macro';

import { doubtIn } from '@/domain/doubts/openDoubts';
import { ALL_TIME, emptyPeriod, periodsOf } from '@/domain/figures/periods';
import { tankClosedBy } from '@/domain/log/history';
import { totalOf, unitPriceOf } from '@/domain/log/price';
import { fillUpsOf, odometerOf, type StopWithReading } from '@/domain/log/stops';
import { monthOf, type Day } from '@/domain/numbers/days';
import { exact } from '@/domain/numbers/decimal';
import type { EconomyUnit } from '@/domain/numbers/units';
import { runningCosts } from '@/domain/service-book/runningCosts';
import type { Readings } from '@/domain/service-book/serviceReadings';
import type { VehiclePeriod } from '@/domain/service-book/vehicleComparison';
import type { Report, Table } from '@/services/printing/report';
import { vehiclePeriodOf, type Logbook } from '@/services/store/derive';
import { dotted } from '@/utils/text';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { doubtLabel } from '@/wording/doubts';
import { reasonOf } from '@/wording/log/rowReason';
import { periodNotes } from '@/wording/stats/periods';
import { perDistanceText } from '@/wording/stats/stat';

import { economyChart } from './economyChart';
import { serviceTable } from './serviceReport';

const NONE = '–';

interface Subject {
  readonly logbook: Logbook;
  readonly readings: Readings;
  /** A year, or `ALL_TIME`. */
  readonly name: string;
  readonly unit: EconomyUnit;
}

function summaryOf({ period, costs }: VehiclePeriod, { logbook: { formats }, unit }: Subject): Report['summary'] {
  const { driven, spend } = period;
  const average = period.average ?? period.estimate;
  const caption = period.estimate
    ? t({ message: 'Estimate', comment: 'A noun: an economy that is estimated.' })
    : undefined;
  const at = (stop: StopWithReading | undefined) => ({
    value: stop ? formats.distance(stop.odometer) : NONE,
    caption: stop && formats.date(stop.date),
  });
  const perDistance =
    costs.perDistance && perDistanceText(costs.perDistance.total, costs.perDistance.isEstimate, formats);
  return [
    { label: t`Opening reading`, ...at(driven?.opening) },
    { label: t`Closing reading`, ...at(driven?.closing) },
    { label: t`Distance`, value: driven ? formats.distance(driven.distance) : NONE },
    {
      label: t`Volume`,
      value: formats.volumeSum(period.volume),
      caption: formats.count(period.fillUpCount, 'fill-up'),
    },
    {
      label: t`Average`,
      value: average ? formats.economy(average, unit).text : NONE,
      caption: average ? caption : t`No full-to-full tank`,
    },
    {
      label: t`Fuel cost per ${{ unit: formats.distanceUnit }}`,
      value: average?.priced ? formats.costPerDistance(average.priced.costPerDistance) : NONE,
      caption,
    },
    { label: t`Fuel`, value: spend === null ? NONE : formats.money(spend) },
    { label: t`Services`, value: formats.money(costs.services) },
    {
      label: t({ message: 'Running costs', comment: 'Fuel and services together.' }),
      value: formats.money(costs.total ?? 0),
      caption: perDistance ?? undefined,
    },
  ];
}

function notesOn(one: VehiclePeriod, logbook: Logbook): string[] {
  const doubt = doubtIn(logbook.doubts, one.period);
  return [
    ...periodNotes(one, logbook.vehicle.distanceUnit, logbook, logbook.formats),
    ...(doubt ? [doubtLabel(doubt)] : []),
  ];
}

function monthTable({ logbook, readings, name, unit }: Subject): Table {
  const { vehicle, history, formats } = logbook;
  const periods = periodsOf(history, monthOf);
  const paid = readings.services.flatMap(({ date, cost }) => (cost === null ? [] : monthOf(date)));
  const months = [...new Set([...periods.keys(), ...paid])].filter((month) => month.startsWith(name)).sort();
  return {
    columns: [t`Month`, t`Distance`, t`Volume`, UNIT_LABELS[unit], t`Fuel`, t`Services`],
    rows: months.map((month) => {
      const period = periods.get(month) ?? emptyPeriod(month);
      const costs = runningCosts(period, readings);
      const average = period.average ?? period.estimate;
      return {
        cells: [
          formats.month(month, 'long'),
          period.driven ? formats.distance(period.driven.distance) : NONE,
          period.fillUpCount > 0 ? formats.volumeSum(period.volume) : NONE,
          average ? formats.economy(average, unit).value : NONE,
          period.spend === null ? NONE : formats.money(period.spend),
          costs.serviceCount > 0 ? formats.money(costs.services) : NONE,
        ],
        remark: dotted(
          period.estimate && t`Estimated, with no full-to-full tank`,
          ...notesOn({ vehicle, period, costs }, logbook),
        ),
      };
    }),
  };
}

/** Newest first, as on the Log. */
function fillUpTable({ logbook: { history, figures, doubts, formats }, name, unit }: Subject): Table {
  const fillUps = fillUpsOf(history.stops).filter(({ date }) => date.startsWith(name));
  return {
    columns: [t`Date`, t`Odometer`, t`Volume`, t`Price per unit`, t`Total`, UNIT_LABELS[unit]],
    rows: fillUps.reverse().map((fillUp) => {
      const [tank, total] = [tankClosedBy(history, fillUp), totalOf(fillUp)];
      return {
        cells: [
          formats.date(fillUp.date),
          formats.reading(odometerOf(fillUp)),
          formats.volume(exact(fillUp.volume)),
          total === null ? NONE : formats.priceValue(unitPriceOf(fillUp)!),
          total === null ? t`No price` : formats.money(total),
          tank ? formats.economy(tank, unit).value : NONE,
        ],
        remark: dotted(
          fillUp.isPartial && t`Partial`,
          fillUp.missedBefore && t`Missed a fill-up`,
          ...(doubts.byFillUp.get(fillUp.id) ?? []).map(doubtLabel),
          !tank && reasonOf(fillUp, history, figures, formats),
          fillUp.fuel,
          fillUp.station,
          fillUp.note,
        ),
      };
    }),
  };
}

/** A period's driving and costs, for a tax return or an employer. */
export function fuelReport(subject: Subject, today: Day): Report {
  const { logbook, readings, name, unit } = subject;
  const { vehicle, locale, formats } = logbook;
  const whole = vehiclePeriodOf(logbook, readings, name);
  const chart = economyChart(logbook, name, unit);
  const paid = readings.services.filter(({ date, cost }) => cost !== null && date.startsWith(name));
  return {
    title: dotted(vehicle.name, name === ALL_TIME ? t`All time` : locale.year(name)),
    subtitle: t`Printed from Fuel Log on ${{ date: formats.date(today) }}`,
    summary: summaryOf(whole, subject),
    notes: [
      ...(whole.costs.perDistance
        ? [
            t`Costs per ${{ unit: formats.distanceUnit }} are based on the fuel used between full tanks, not on all fuel bought.`,
          ]
        : []),
      ...notesOn(whole, logbook),
    ],
    sections: [
      ...(chart ? [{ heading: dotted(t`Economy`, UNIT_LABELS[unit]), chart }] : []),
      { heading: t`Months`, ...monthTable(subject) },
      { heading: t`Services`, ...serviceTable(paid, readings, formats, true) },
      { heading: t`Fill-ups`, ...fillUpTable(subject) },
    ],
  };
}
