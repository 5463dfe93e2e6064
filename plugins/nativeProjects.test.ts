import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { THEMES } from '@/theme/palettes';

// Generates the native projects from Expo's template, in a scratch folder. Nothing is built.

const root = process.cwd();
let project;
const generated = (file) => readFileSync(path.join(project, file), 'utf8');
const manifest = (variant) => generated(`android/app/src/${variant}/AndroidManifest.xml`);

function expo(script, ...args) {
  return execFileSync(process.execPath, [path.join(root, script), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'fuel-log-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo('scripts/expo.mjs', 'prebuild', '--no-install', '--template', path.join(root, 'node_modules/expo/template.tgz'));
});

afterAll(() => rmSync(project, { recursive: true }));

function permissions(xml, { removed = false } = {}) {
  return [...xml.matchAll(/<uses-permission[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([tag]) => /android:name="([^"]+)"/.exec(tag)[1].replace('android.permission.', ''));
}

/** The manifests that installed libraries contribute to a release build. */
function libraryManifests(folder = path.join(root, 'node_modules')) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return /^(debug.*|test|androidTest)$/.test(entry.name) ? [] : libraryManifests(file);
    return /^AndroidManifest.*\.xml$/.test(entry.name) ? [readFileSync(file, 'utf8')] : [];
  });
}

function remaining(variant, libraries) {
  const own = manifest('main') + manifest(variant);
  const removed = permissions(own, { removed: true });
  return [...new Set(permissions(own + libraries.join('')))].filter((name) => !removed.includes(name));
}

test('an Android release may only see whether there is a network', () => {
  const libraries = libraryManifests();
  expect(permissions(libraries.join(''))).toContain('INTERNET');
  expect(remaining('release', libraries)).toEqual(['ACCESS_NETWORK_STATE']);
});

test('an Android development build can reach Metro', () => {
  expect(remaining('debug', [])).toContain('INTERNET');
});

test('Android’s own backup is off', () => {
  expect(manifest('main')).toContain('android:allowBackup="false"');
});

test('iOS declares no usage permission, background mode or entitlement', () => {
  const info = generated('ios/FuelLog/Info.plist');
  expect(info).toContain('CFBundleIdentifier');
  expect(info).not.toMatch(/UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
  expect(generated('ios/FuelLog/FuelLog.entitlements')).not.toContain('<key>');
});

test('iOS has the scene life cycle that Xcode 27 requires', () => {
  expect(generated('ios/FuelLog/Info.plist')).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
});

test('both follow the system into the dark, from the splash screen on', () => {
  expect(generated('ios/FuelLog/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  expect(generated('android/app/src/main/res/values-night/colors.xml')).toMatch(/splashscreen_background">#0F0F16/i);
  expect(generated('android/app/src/main/res/values/styles.xml')).toContain('DayNight');
});

test('Android’s date dialog has the app’s accent in both themes', () => {
  const resource = (file) => generated(`android/app/src/main/res/${file}`);
  expect(resource('values/styles.xml')).toContain('android:datePickerDialogTheme');
  expect(resource('values/styles.xml')).toContain('"DatePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog"');
  expect(resource('values/colors.xml')).toContain(`datePicker_colorAccent">${THEMES.light.color.accent}`);
  expect(resource('values-night/colors.xml')).toContain(`datePicker_colorAccent">${THEMES.dark.color.accent}`);
});

test('both offer the app’s languages in the system’s settings', () => {
  expect(generated('android/app/src/main/res/xml/locales_config.xml')).toMatch(/"de"[^]*"ja"[^]*"pt-BR"/);
  expect(generated('ios/FuelLog/Info.plist')).toMatch(/CFBundleLocalizations[^]*>de<[^]*>ja<[^]*>pt-BR</);
});

test('Reanimated is past the version that could revert a finished animation', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test('both open backups, CSV files and workbooks', () => {
  expect(manifest('main')).toMatch(/action\.VIEW[^]*application\/json[^]*text\/csv[^]*spreadsheetml\.sheet/);
  const info = generated('ios/FuelLog/Info.plist');
  expect(info).toMatch(/CFBundleDocumentTypes[^]*public\.json[^]*comma-separated[^]*spreadsheetml\.sheet/);
  expect(info).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
});

test('only Android links the library of the save dialog', () => {
  const linked = (platform) =>
    Object.keys(
      JSON.parse(expo('node_modules/expo/bin/autolinking', 'react-native-config', '--platform', platform, '--json'))
        .dependencies,
    );
  expect(['android', 'ios'].map((platform) => linked(platform).includes('@react-native-documents/picker'))).toEqual([
    true,
    false,
  ]);
});
