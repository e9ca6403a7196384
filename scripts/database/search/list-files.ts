import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a file of `lists/` that has comma-separated words on each line. */
export function readWordGroups(fileName: string): string[][] {
  return readLines(fileName).map(splitList);
}

/** Reads a file of `lists/` whose lines are "key, key: value, value", as one pair for each key. */
export function readWordMappings(fileName: string): [key: string, values: string[]][] {
  return readLines(fileName).flatMap((line) => {
    const [keys, values] = line.split(':');
    if (!keys || !values) throw new Error(`A line of ${fileName} must be "keys: values", received "${line}"`);
    return splitList(keys).map((key): [string, string[]] => [key, splitList(values)]);
  });
}

/** Reads a file of `lists/`, without its comments and blank lines. */
export function readLines(fileName: string): string[] {
  const lines = readFileSync(path.join(__dirname, 'lists', fileName), 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '' && !line.startsWith('#'));
}

function splitList(list: string): string[] {
  return list.split(',').map((item) => item.trim());
}
