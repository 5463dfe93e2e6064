import { ignoreErrors } from '@/services/forms/formReader';
import { afterAnswering, afterChoosing, afterTyping, readRow } from '@/services/forms/priceRows';
import { purchaseContext, purchaseDefaults, readPurchase, rowsInUse } from '@/services/forms/purchase';
import { createLocale } from '@/utils/locale';
import { meaningText } from '@/wording/priceChoices';

import { deviceLocale } from './locales';
import { logbookWith } from './logbooks';
import { fillUp } from './records';

const locales = new Map();

/** The price rows of a new fill-up on a device with this language tag, after one at a price, after some fill-ups, or after none. */
export function atThePump(tag, earlier, car = {}) {
  if (!locales.has(tag)) locales.set(tag, createLocale(deviceLocale(tag)));
  const locale = locales.get(tag);
  const rows =
    typeof earlier === 'string' ? [fillUp('2026-03-01', 100, 30, { pricePerUnit: earlier })] : (earlier ?? []);
  const logbook = logbookWith(rows, { currency: locale.currency.symbol, ...car }, locale);
  const context = purchaseContext('new', undefined, logbook, () => '2026-04-01');

  const formWith = (values) => ({
    values,
    context,
    set: (changes) => formWith({ ...values, ...changes }),
    type: (row, text) => formWith({ ...values, ...afterTyping(row, text, values) }),
    press: (row) => formWith({ ...values, ...afterChoosing(row, values, context) }),
    stored: () => readPurchase(values, context, ignoreErrors),
    /** Each answer to the open question, with what it would store. */
    answers: () =>
      rowsInUse(values, context).flatMap((row) =>
        (readRow(row, values, context).question ?? []).map((meaning) => ({
          label: meaningText(meaning, logbook.vehicle.volumeUnit, logbook).replace(/\s/g, ' '),
          stored: formWith({ ...values, ...afterAnswering(row, meaning, values, context) }).stored(),
        })),
      ),
  });
  return formWith(purchaseDefaults('2026-04-01', '', null, context));
}
