import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import { writeExport } from '@/services/transfer/export/exportFile';
import { deviceLocale } from '@/testing/locales';
import { madeUpLog } from '@/testing/madeUpLog';
import { launch, press, settle, shows } from '@/testing/phone';
import { records, reminder, weekly } from '@/testing/records';

// As on Hermes, `Intl` here has neither PluralRules nor Locale of its own.

let locales;
const listeners = new Set();
const subscribe = (listener) => (listeners.add(listener), () => listeners.delete(listener));

function speak(...tags) {
  locales = tags.map((tag) => deviceLocale(tag));
  useLocales.mockImplementation(function useDeviceLocales() {
    return useSyncExternalStore(subscribe, () => locales);
  });
  act(() => listeners.forEach((listener) => listener()));
}

const withFillUps = (count) =>
  records({ fillUps: madeUpLog(count, 1).map((row) => ({ ...row, isPartial: true, odometer: null })) });

test.each([
  ['en-US', 1, '1 fill-up'],
  ['en-US', 2, '2 fill-ups'],
  ['en-DE', 1200, '1.200 fill-ups'],
  ['ru-RU', 21, '21 fill-ups'],
  ['de-DE', 1, '1 Tankung'],
  ['de-DE', 1200, '1.200 Tankungen'],
  ['de-CH', 1200, /^1['’]200 Tankungen$/],
  ['es-ES', 2, '2 repostajes'],
  ['es-MX', 2, '2 cargas'],
  ['fr-FR', 1, '1 plein'],
  ['fr-FR', 2, '2 pleins'],
  ['pt-BR', 2, '2 abastecimentos'],
  ['id-ID', 2, '2 pengisian'],
  ['ja-JP', 2, /^給油2件$/],
])('on a device in %s, %d fill-ups are "%s"', async (tag, count, text) => {
  speak(tag);
  await launch(withFillUps(count));
  expect(Intl.Locale).toBeUndefined();
  expect(screen.getByTestId('log-summary')).toHaveTextContent(text);
});

test('a reminder is wholly in German', async () => {
  speak('de-DE');
  await launch(records({ reminders: [reminder({ intervalDistance: null, intervalMonths: 24 })] }));
  await press('Erinnerungen');
  expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Alle 24 Monate.*1. Jan. 2028/);
});

test('British English has tyres', async () => {
  speak('en-GB');
  await launch(records());
  await press('Reminders', 'Add reminder');
  expect([shows('Tyres'), shows('Tires')]).toEqual([true, false]);
});

test('a language chosen for the app alone keeps the region’s currency and units', async () => {
  speak('en', 'de-DE');
  await launch(records({ vehicles: [] }));
  await press('Add vehicle');
  expect(screen.getByLabelText('Currency symbol').props.value).toBe('€');
  expect(screen.getByRole('radio', { name: 'L/100km' })).toBeChecked();
});

test('a change of language while the app is open reaches every screen, and no export', async () => {
  const stored = records({ fillUps: weekly(40, 30) });
  const exported = () => writeExport(stored, { vehicleId: null, dates: null }, '.');
  speak('en-US');
  await launch(stored);
  const inEnglish = exported();
  await press('Stats');
  speak('de-DE');
  await settle();
  await press('Statistik');
  expect([shows(/Latest|Lifetime|Cost per/), shows('Verbrauch')]).toEqual([false, true]);
  expect(exported()).toBe(inEnglish);
});
