import { readFileSync } from 'node:fs';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

import appConfig from '@/app.json';
import { withUnitsAttached } from '@/utils/attachedUnits';
import { countText } from '@/utils/counts';
import { languageFor, loadLanguage } from '@/utils/language';

const config = getConfig();
const entriesOf = (language) => formatter().parse(readFileSync(`locales/${language}.po`, 'utf8'), {});

/** Each placeholder, with its kind if it chooses a plural. */
function placeholdersIn(tokens) {
  return tokens
    .filter(Array.isArray)
    .flatMap(([name, kind, forms = {}]) => [
      kind ? `${name}, ${kind}${'other' in forms ? '' : ' with no other'}` : name,
      ...Object.values(forms).filter(Array.isArray).flatMap(placeholdersIn),
    ]);
}
const signatureOf = (message) => [...new Set(placeholdersIn(compileMessageOrThrow(message)))].sort().join();

let inSource;
beforeAll(async () => {
  const [catalogue] = await getCatalogs(config);
  inSource = await catalogue.collect();
});

describe.each(config.locales)('%s', (language) => {
  const entries = entriesOf(language);
  const messagesWhere = (test) =>
    Object.values(entries)
      .filter(test)
      .map(({ message }) => message);

  test('has exactly the messages of the source, as `npm run messages` leaves it', () => {
    const without = (all, others) =>
      Object.keys(all)
        .filter((id) => !others[id])
        .map((id) => all[id].message);
    expect({ missing: without(inSource, entries), stale: without(entries, inSource) }).toEqual({
      missing: [],
      stale: [],
    });
  });

  test('translates each, with the same placeholders', () => {
    expect(messagesWhere(({ translation }) => !translation)).toEqual([]);
    expect(messagesWhere(({ message, translation }) => signatureOf(message) !== signatureOf(translation))).toEqual([]);
    expect(messagesWhere(({ translation }) => translation.includes('#'))).toEqual([]);
  });

  test('has no unit that could wrap away from its number', async () => {
    (await loadLanguage(language))();
    const units = Object.values(entries).filter(({ context }) => context === 'unit');
    const amounts = [
      ...units.map(({ translation }) => `40 ${translation}`),
      ...['day', 'month', 'year'].flatMap((noun) => [countText(1, '1', noun), countText(5, '5', noun)]),
    ];
    expect(amounts.map(withUnitsAttached)).toEqual(Array(15).fill(expect.stringMatching(/^\d+[\u00A0\u2060][^ ]+$/)));
  });

  test('is offered by the system, and chosen by a device that speaks it', () => {
    const [, { supportedLocales }] = appConfig.expo.plugins.find(([name]) => name === 'expo-localization');
    expect([supportedLocales.includes(language), languageFor([language])]).toEqual([true, language]);
  });
});

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['en-AU'], 'en-GB'],
  [['en-DE', 'de-DE'], 'en'],
  [['ca-ES', 'es-ES'], 'es'],
  [['es-MX'], 'es-419'],
  [['es-US'], 'es-419'],
  [['es'], 'es'],
  [['ru-RU'], 'en'],
  [['en-US@posix'], 'en'],
])('a device with %j gets %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});
