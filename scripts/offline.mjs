// Writes the service worker that keeps a web build on the phone.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const folder = process.argv[2] ?? 'dist';

/** So that a file that arrives cut short, or a host's own page in its place, fails the whole update. Hosts may alter HTML. */
function withIntegrity(entry) {
  const hash = createHash('sha256')
    .update(readFileSync(path.join(folder, entry.url)))
    .digest('base64');
  return entry.url.endsWith('.html') ? entry : { ...entry, integrity: `sha256-${hash}` };
}

const { warnings } = await generateSW({
  globDirectory: folder,
  swDest: path.join(folder, 'service-worker.js'),
  // The defaults leave out large scripts, fonts, and the node_modules folder in which Expo puts SQLite.
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json', 'service-worker.js'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\b/,
  manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
  ignoreURLParametersMatching: [/./],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A first visit works offline at once. A later version waits until the app has been closed.
  clientsClaim: true,
  skipWaiting: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
