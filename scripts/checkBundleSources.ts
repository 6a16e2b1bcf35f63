import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Metro lists each source by its path from the project root. */
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__\//;
const APP_SOURCE = '/src/App.tsx';

function checkSourceMap(path: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(path, 'utf8'));
  if (!sources.includes(APP_SOURCE)) throw new Error(`${path} does not list ${APP_SOURCE}`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${path} lists development sources: ${toolingSources.join(', ')}`);
  }
  console.log(`${path}: none of ${sources.length} sources is development code`);
}

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: checkBundleSources EXPORT_DIRECTORY');

const files = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' });
const sourceMaps = files.filter((file) => file.endsWith('.map'));
if (sourceMaps.length === 0) throw new Error(`${exportDirectory} contains no source map`);
for (const file of sourceMaps) checkSourceMap(join(exportDirectory, file));
