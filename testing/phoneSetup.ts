// Stand-ins for the native modules. Navigation, the bottom sheet and the forms are the real ones.

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-haptics');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
require('@shopify/flash-list/jestSetup');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), defaultDatabaseDirectory: '/documents/SQLite' }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('expo-localization', () => {
  return { useLocales: jest.fn(), getCalendars: jest.fn() };
});

// Hermes has none of these.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat']) delete Intl[name];

// A phone has no Buffer. Seeing Node's, the decoders would take Expo's UTF-8-only TextDecoder for a full one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf8.js');
globalThis.Buffer = Buffer;

beforeEach(() => {
  jest.clearAllMocks();
  // 21:00 on 1 May in Chicago, when it is already the 2nd in UTC.
  jest.useFakeTimers({ now: new Date('2026-05-02T02:00:00Z') });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  require('expo-localization').useLocales.mockReturnValue([require('./locales').deviceLocale('en-US')]);
  require('expo-network').useNetworkState.mockReturnValue({ isConnected: true });
  require('expo-localization').getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
  require('react-native').NativeModules.RNDocumentPicker = require('./fakeSaveDialog').saveDialog;
  require('react-native').Linking.getInitialURL.mockResolvedValue(null);
  require('./fakeFileSystem').disk.clear();
  require('./fakeFileSystem').beforeStep.mockReset();
});

afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
