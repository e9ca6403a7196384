import { readFileSync } from 'node:fs';

import type { z } from 'zod';

/** Reads and validates a JSON file of an installed package, such as "kjv/json/verses-1769.json". */
export function readPackageData<Data>(specifier: string, schema: z.ZodType<Data>): Data {
  return schema.parse(JSON.parse(readFileSync(require.resolve(specifier), 'utf8')));
}
