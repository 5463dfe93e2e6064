import { msg, t } from '@lingui/core/macro';

import type { Rows, TableName } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import type { Unreadable } from '@/services/store/checkStored';
import type { Locale } from '@/utils/locale';
import { clip, dotted, shortName } from '@/utils/text';
import { translated } from '@/utils/translated';
import { RECORD_LABELS } from '@/wording/labels';

import type { Answer, Question } from './question';

type FieldName = { [Name in TableName]: keyof Rows[Name] }[TableName];

/** As their editors call them, where they have one. */
const FIELD_LABELS: Record<FieldName, string> = translated({
  id: msg`Its identifier`,
  createdAt: msg`Its time of entry`,
  name: msg`Name`,
  type: msg`Type`,
  distanceUnit: msg`Distance unit`,
  volumeUnit: msg`Volume unit`,
  economyUnit: msg`Economy unit`,
  currency: msg`Currency symbol`,
  tankCapacity: msg`Tank capacity`,
  isRetired: msg`Retired`,
  vehicleId: msg`Vehicle`,
  date: msg`Date`,
  odometer: msg`Odometer`,
  volume: msg`Volume`,
  pricePerUnit: msg`Price per unit`,
  totalCost: msg`Total cost`,
  priceEntry: msg`Entered as`,
  isPartial: msg`Partial`,
  missedBefore: msg`Missed a fill-up`,
  isConfirmed: msg`Its confirmation`,
  note: msg`Note`,
  fuel: msg({ message: 'Fuel', context: 'which kind, such as diesel' }),
  station: msg`Station`,
  readingInFile: msg`Odometer`,
  title: msg`Title`,
  intervalDistance: msg`Interval distance`,
  intervalMonths: msg`Interval months`,
  isFixedDate: msg`Renews on a fixed date`,
  firstDueDate: msg`Next due date`,
  firstDueOdometer: msg`Next due odometer`,
  startDate: msg`Last done date`,
  startOdometer: msg`Last done odometer`,
  reminderId: msg`Reminder`,
  visitId: msg`Also done at this visit`,
  borrowsOdometer: msg`The source of its reading`,
  cost: msg`Cost`,
  renewedUntil: msg`Next due date`,
});

const CONSEQUENCES = translated({
  vehicles: msg`The vehicle and all its records are hidden, and left out of backups, until this is fixed.`,
  fillUps: msg`It is left out of your figures and backups, and counts as a missed fill-up.`,
  reminders: msg`It is hidden, and left out of backups.`,
  services: msg`It is hidden, and left out of backups.`,
});

export function unreadableQuestion(row: Unreadable, locale: Locale): Question<'enter' | 'settle'> {
  const { table, readable, field, value, isShown } = row;
  const name = readable.name ?? readable.title;
  const which = dotted(
    RECORD_LABELS[table],
    typeof name === 'string' && shortName(name),
    typeof readable.date === 'string' && locale.date(readable.date as Day),
    typeof readable.odometer === 'string' && locale.digits(readable.odometer),
  );
  const canEnter = 'id' in readable && (table === 'vehicles' || (table === 'fillUps' && field !== 'vehicleId'));
  const enter: Answer<'enter'>[] = canEnter ? [{ key: 'enter', label: t`Enter it again`, look: 'primary' }] : [];
  return {
    title: t`This record is damaged`,
    paragraphs: [
      {
        heading: which,
        text: t`${{ field: FIELD_LABELS[field as FieldName] }} is stored as “${{ value: clip(String(value), 40) }}”.`,
      },
      { text: isShown ? t`It is shown without that value. No figure depends on it.` : CONSEQUENCES[table] },
    ],
    answers: isShown
      ? [{ key: 'settle', label: t`Keep it as shown`, look: 'primary' }]
      : [...enter, ...(table === 'vehicles' ? [] : [{ key: 'settle', label: t`Delete`, look: 'danger' } as const])],
    dismiss: t`Not now`,
  };
}
