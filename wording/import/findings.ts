import { msg, t } from '@lingui/core/macro';

import type { CellName, Objection, Remark, RowFinding } from '@/services/transfer/import/findings';
import type { Formats } from '@/utils/formats';
import { shortName } from '@/utils/text';
import { translated } from '@/utils/translated';
import { fieldErrorText } from '@/wording/fieldErrors';
import { listed } from '@/wording/labels';

const BLANK_CELLS: Record<CellName, string> = translated({
  date: msg`No date.`,
  volume: msg`No volume.`,
  price: msg`No price.`,
  odometer: msg`No odometer.`,
  trip: msg`No trip.`,
  cost: msg`No cost.`,
});

function unusableText(what: CellName, cell: string): string {
  return {
    date: t`“${cell}” isn’t a valid date.`,
    volume: t`“${cell}” isn’t a valid volume.`,
    price: t`“${cell}” isn’t a valid price.`,
    odometer: t`“${cell}” isn’t a valid odometer.`,
    trip: t`“${cell}” isn’t a valid trip.`,
    cost: t`“${cell}” isn’t a valid cost.`,
  }[what];
}

const PLAIN_FINDINGS = translated({
  expense: msg`It isn’t fuel, so it goes into the service history.`,
  otherTank: msg`It went into another tank, so it goes into the service history as an expense.`,
  footer: msg`A line under the table, with no date or reading.`,
  totalDisagrees: msg`Its total is far from its volume times its price. The total is kept.`,
  cutOff: msg`The file stops in the middle of this row.`,
  noteGarbled: msg`Its note is unreadable, so it is left out. Save the file as “CSV UTF-8” to keep it.`,
  clashesWithLog: msg`Its odometer doesn’t fit a fill-up that the vehicle already has, so it is left blank.`,
  clashesWithRows: msg`Its odometer doesn’t fit the rows around it, so it is left blank.`,
  futureDate: msg`The date is in the future.`,
  earlyDate: msg`The date is too early.`,
  dateOutOfOrder: msg`The date is out of order.`,
  dateFromBefore: msg`It takes the date of the row before.`,
  dateFromAfter: msg`It takes the date of the row after.`,
  volumeFromPrices: msg`Its volume is calculated from the total and the price.`,
  noReading: msg`It is imported with no reading.`,
  readingFromTrip: msg`Its reading comes from the trip.`,
  tankDropped: msg`Its tank is left out of your economy.`,
});

export function findingText(finding: RowFinding, formats: Pick<Formats, 'integer'>): string {
  switch (finding.code) {
    case 'unusable':
      return finding.cell === null ? BLANK_CELLS[finding.what] : unusableText(finding.what, finding.cell);
    case 'noYear':
      return t`“${{ cell: finding.cell }}” has no year. Show years in the sheet, and save it again.`;
    case 'farOdometer':
      return t`Its odometer, ${{ cell: finding.cell }}, is far higher than any fill-up’s, so it is left blank.`;
    case 'noteTooLong':
      return t`Its note is left out because it is over ${{ limit: formats.integer(finding.most) }} characters.`;
    default:
      return PLAIN_FINDINGS[finding.code];
  }
}

export function remarkText(remark: Remark): string {
  switch (remark.code) {
    case 'tooManyVehicles':
      return t`The file names over ${{ limit: remark.most }} vehicles, the limit for an import.`;
    case 'otherCurrencies':
      return t`Prices are in ${{ currencies: listed(remark.currencies.slice(0, 5)) }}. They are not converted, and will all show as ${{ currency: remark.shownAs }}.`;
    case 'heldElsewhere':
      return t`“${{ name: shortName(remark.vehicleName) }}” already has some of these fill-ups. If it is the same vehicle, add to it instead.`;
  }
}

export function errorText(error: Objection | undefined, formats: Formats): string | undefined {
  if (error?.code === 'belowTrips')
    return t`The trips add up to ${{ distance: formats.distanceValue(error.least) }}, so the reading is at least that`;
  if (error?.code === 'impossiblePrices')
    return t`Most prices would be impossible in ${{ currency: formats.currency }}. Which currency are they in?`;
  return error && fieldErrorText(error, formats);
}
