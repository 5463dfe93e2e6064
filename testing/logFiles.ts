import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The logs named by an environment variable, as paths joined like PATH. They have the shape of the shared cases. */
export function logsNamedBy(variable) {
  const files = (process.env[variable] ?? '').split(path.delimiter).filter(Boolean);
  return files.map((file) => JSON.parse(readFileSync(file, 'utf8')));
}

/** What each file in a folder must give, by that folder's expected.json. */
function expectedIn(folder) {
  const files = folder ? JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8')) : [];
  return files.map((expected) => ({ ...expected, path: path.join(folder, expected.file) }));
}

export const importFiles = () => expectedIn(process.env.FUEL_LOG_IMPORTS);
export const sheetFiles = () => expectedIn(process.env.FUEL_LOG_SHEETS);
