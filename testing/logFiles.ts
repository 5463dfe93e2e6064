import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The logs named by an environment variable, as paths joined like PATH. They have the shape of the shared cases. */
export function logsNamedBy(variable) {
  const files = (process.env[variable] ?? '').split(path.delimiter).filter(Boolean);
  return files.map((file) => JSON.parse(readFileSync(file, 'utf8')));
}

/** What each file in the folder that FUEL_LOG_IMPORTS names must give, by that folder's expected.json. */
export function importFiles() {
  const folder = process.env.FUEL_LOG_IMPORTS;
  const files = folder ? JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8')) : [];
  return files.map((expected) => ({ ...expected, path: path.join(folder, expected.file) }));
}
