import { fuelOf, totalFuel, type Fuel } from '@/domain/log/fuel';
import type { FillUp } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { monthOf } from '@/domain/numbers/days';
import { memoize, memoizeText } from '@/utils/memoize';
import { withoutAccents } from '@/utils/text';

import type { Logbook } from './derive';

// A fill-up matches if it has every word of a search. Text matches anywhere in its note, names or month. A number or a
// date matches whole, so that 22 finds the 22nd and 22.5 L, but not 10,220 km.

interface Entry extends Fuel {
  readonly fillUp: FillUp;
  readonly words: string;
  /** Its numbers and dates, each between spaces. */
  readonly numbers: string;
}

/** Without case, accents or apostrophes, of which keyboards have several. */
const folded = (text: string) =>
  (/[^ -~]/.test(text) ? withoutAccents(text.normalize('NFKC')) : text).toLowerCase().replace(/['’‘]/g, '');

/** To as many decimals as the Log shows. */
const asShown = (amount: string | null, places: number) =>
  amount === null ? '' : String(Number(Number(amount).toFixed(places)));

const indexOf = memoize(({ history, locale, formats }: Logbook): Entry[] => {
  const wordsOfMonth = memoizeText((month) => folded(`${locale.month(month, 'long')} ${locale.month(month, 'short')}`));
  const units = folded(` ${formats.distanceUnit} ${formats.volumeUnit} ${formats.currency}`);
  return fillUpsOf(history.stops)
    .reverse()
    .map((fillUp) => {
      const { date, odometer, volume, totalCost, pricePerUnit, note, fuel, station } = fillUp;
      const [year, month, day] = date.split('-').map(Number);
      const typed = folded(`${note ?? ''} ${fuel ?? ''} ${station ?? ''}`);
      const amounts = `${asShown(odometer, 1)} ${asShown(volume, 3)} ${totalCost ?? ''} ${asShown(pricePerUnit, 3)}`;
      const endingIn = (last: number) => `${day}/${month}/${last} ${month}/${day}/${last}`;
      const dates = `${day} ${year} ${year}/${month}/${day} ${month}/${year} ${endingIn(year!)} ${endingIn(year! % 100)}`;
      return {
        ...fuelOf(fillUp),
        fillUp,
        words: `${typed} ${wordsOfMonth(monthOf(date))}${units}`,
        numbers: ` ${amounts} ${dates} ${/\d/.test(typed) ? typed.replace(/[^\d.]+/g, ' ') : ''} `,
      };
    });
});

/** How a typed number or date could stand among an entry's numbers. Null for any other word. */
function numberForms(word: string): string[] | null {
  const digits = /^[^\p{L}\d]*(\d[\d.,/-]*?)[^\p{L}\d]*$/u.exec(
    word
      .replace(/(\d)(st|nd|rd|th)$/, '$1')
      .replace(/[年月](?=\d)/g, '/')
      .replace(/(\/\d+)[月日]$/, '$1'),
  )?.[1];
  if (!digits) return null;
  const parts = digits.split(/[.,/-]/);
  const asDate = parts.map(Number).join('/');
  const dates = parts.length > 1 && !digits.includes(',') ? [` ${asDate} `, ` ${asDate}/`] : [];
  if (/[/-]/.test(digits)) return dates;
  const asDecimal = `${parts.slice(0, -1).join('')}.${parts[parts.length - 1]}`;
  const isWhole =
    parts.slice(1).every(({ length }) => length >= 2) && (parts.length === 1 || parts[parts.length - 1]!.length === 3);
  const wholes = isWhole
    ? [parts.join(''), String(Number(parts.join('')))].flatMap((whole) => [` ${whole} `, ` ${whole}.`])
    : [];
  return [...dates, ...wholes, ...(parts.length > 1 ? [` ${asDecimal}`, ` ${Number(asDecimal)} `] : [])];
}

export interface Matches extends Fuel {
  /** Newest first. */
  readonly fillUps: readonly FillUp[];
}

/** Does ahead of time what the first search of a log would have to. */
export function prepareSearch(logbook: Logbook): void {
  indexOf(logbook);
}

export function search(logbook: Logbook, query: string): Matches {
  const wanted = folded(query).split(/\s+/).filter(Boolean);
  const { stops } = logbook.history;
  if (wanted.length === 0) return { ...totalFuel(stops), fillUps: fillUpsOf(stops).reverse() };
  let found = indexOf(logbook);
  for (const word of wanted) {
    const forms = numberForms(word);
    const text = word.replace(/(.)[.,]$/, '$1');
    found = found.filter(({ words, numbers }) =>
      forms ? forms.some((form) => numbers.includes(form)) : words.includes(text),
    );
  }
  return { ...totalFuel(found), fillUps: found.map(({ fillUp }) => fillUp) };
}
