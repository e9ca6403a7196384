import { readdirSync } from 'node:fs';
import path from 'node:path';

import { escapeRegExp } from 'es-toolkit/string';

import { PROJECT_DIRECTORY } from '../../../../scripts/paths';

const ROUTES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src', 'app');
const NOT_FOUND_FILE = '+not-found.tsx';

/** Converts `(tabs)/book/[bookId]/index.tsx` to a pattern that matches `/book/43`. */
function buildPathPattern(routeFile: string): RegExp {
  const segments = routeFile
    .replace(/\.tsx?$/, '')
    .split(path.sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : escapeRegExp(segment)));
  return new RegExp(`^/${segments.join('/')}(\\?|$)`);
}

/** Returns the route files in src/app that none of `openedPaths` opens. */
export function listUncoveredRouteFiles(openedPaths: readonly string[]): string[] {
  const routeFiles = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (file) => /\.tsx?$/.test(file) && !path.basename(file).startsWith('_layout'),
  );
  const coveredFiles = openedPaths.map(
    (openedPath) => routeFiles.find((file) => buildPathPattern(file).test(openedPath)) ?? NOT_FOUND_FILE,
  );
  return routeFiles.filter((file) => !coveredFiles.includes(file));
}
