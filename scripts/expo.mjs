// Runs Expo's command line so that it calls no outside host and does not announce itself on the local network.
import { createRequire } from 'node:module';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' });
// Expo Go runs the bundle from a file, and so could not fetch a language's catalogue later.
process.env.EXPO_NO_METRO_LAZY = '1';
createRequire(import.meta.url)('expo/bin/cli');
