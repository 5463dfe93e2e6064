// Fails if files import one another in a circle. ESLint's rule for this passes over imports of types.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path/posix';

const files = execSync('git ls-files -co --exclude-standard "*.ts" "*.tsx"', { encoding: 'utf8' }).trim().split('\n');
const importsOf = (file) =>
  [...readFileSync(file, 'utf8').matchAll(/from '(@\/|\.)([^']+)'/g)]
    .map(([, start, rest]) => (start === '@/' ? rest : path.join(path.dirname(file), start + rest)))
    .flatMap((name) => [`${name}.ts`, `${name}.tsx`, `${name}/index.ts`].find(existsSync) ?? []);

const cleared = new Set();
function visit(file, trail) {
  if (trail.includes(file)) throw new Error(`A circle: ${[...trail.slice(trail.indexOf(file)), file].join(' → ')}`);
  if (cleared.has(file)) return;
  for (const next of importsOf(file)) visit(next, [...trail, file]);
  cleared.add(file);
}
for (const file of files.filter(existsSync)) visit(file, []);
