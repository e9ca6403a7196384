const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Formats "1,204". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats "1 verse" or "1,204 verses". */
export function formatCount(count: number, singularNoun: string, pluralNoun: string = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
