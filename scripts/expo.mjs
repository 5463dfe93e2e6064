// Runs Expo's command line so that it calls no outside host and does not announce itself on the local network.
import { createRequire } from 'node:module';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' });
// Expo Go runs the bundle from a file, so it needs every language in that one bundle.
// A browser needs the opposite: SQLite's worker must be a bundle of its own.
if (process.argv.includes('--go')) process.env.EXPO_NO_METRO_LAZY = '1';
createRequire(import.meta.url)('expo/bin/cli');
