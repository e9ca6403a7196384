import { readFileSync } from 'node:fs';

/** Parses a JSON file of an installed package. Unlike `require`, it does not keep the data in the module cache. */
export function readPackageData(modulePath: string): unknown {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}
