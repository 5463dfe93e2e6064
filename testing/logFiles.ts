import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The logs named by an environment variable, as paths joined like PATH. They have the shape of the shared cases. */
export function logsNamedBy(variable) {
  const files = (process.env[variable] ?? '').split(path.delimiter).filter(Boolean);
  return files.map((file) => JSON.parse(readFileSync(file, 'utf8')));
}
