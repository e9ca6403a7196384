import { deburr } from 'es-toolkit/string/deburr';

const MAX_BASE_NAME_LENGTH = 60;

/** Returns an ASCII file name for `title`, so that no file system or share target rejects it. */
export function buildHandoutFileName(title: string): string {
  const words = deburr(title)
    .replace(/['’]/g, '')
    .match(/[A-Za-z0-9]+/g) ?? ['Handout'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.pdf`;
}
