const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// A development build needs these to reach Metro and to draw its error screen, so Expo's
// `blockedPermissions`, which applies to every build, cannot be used for them.
const DEVELOPMENT_ONLY = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${DEVELOPMENT_ONLY.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

/** Adds a manifest for release builds alone, which outranks the app's main manifest and the libraries'. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);
