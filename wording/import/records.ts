import { t } from '@lingui/core/macro';

import { odometerOf } from '@/domain/log/stops';
import { exact, type Money } from '@/domain/numbers/decimal';
import type { AnyRecord } from '@/domain/pairing/incomingLog';
import type { Formats } from '@/utils/formats';
import { clip, shortName } from '@/utils/text';
import { intervalText } from '@/wording/countdowns';
import { labelled } from '@/wording/labels';

/** A record's values, each on a line of its own, in the same order for any two of a kind. */
export function recordLines(row: AnyRecord, formats: Formats): string[] {
  if ('intervalMonths' in row) {
    const due =
      row.firstDueDate &&
      labelled(row.isFixedDate ? t`Renews on a fixed date` : t`Next due date`, formats.date(row.firstDueDate));
    return [row.title, intervalText(row, formats), ...(due ? [due] : [])];
  }
  const money = (amount: Money | null) => amount && formats.money(exact(amount));
  const note = row.note && clip(row.note, 120);
  const lines =
    'volume' in row
      ? [
          formats.date(row.date),
          formats.reading(odometerOf(row)),
          formats.volume(exact(row.volume)),
          money(row.totalCost),
          row.isPartial && t`Partial`,
          row.fuel && shortName(row.fuel),
          row.station && shortName(row.station),
          note,
        ]
      : [
          row.title,
          formats.date(row.date),
          row.odometer && formats.distance(exact(row.odometer)),
          money(row.cost),
          note,
        ];
  return lines.filter((line): line is string => !!line);
}
