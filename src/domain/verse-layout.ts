import type { TextRange } from './verse';

// The storage format of the layout columns in `verses`. The build script serializes, and the app parses.

/** Serializes `[0, 35]` as "0 35", and an empty list as null. */
export function serializeOffsets(offsets: readonly number[]): string | null {
  return offsets.length === 0 ? null : offsets.join(' ');
}

export function parseOffsets(serializedOffsets: string | null): number[] {
  return serializedOffsets === null ? [] : serializedOffsets.split(' ').map(Number);
}

/** Serializes two ranges as "4-7 20-25", and an empty list as null. */
export function serializeTextRanges(ranges: readonly TextRange[]): string | null {
  return ranges.length === 0 ? null : ranges.map(({ start, end }) => `${start}-${end}`).join(' ');
}

export function parseTextRanges(serializedRanges: string | null): TextRange[] {
  if (serializedRanges === null) return [];
  return serializedRanges.split(' ').map((serializedRange) => {
    const [start, end] = serializedRange.split('-');
    return { start: Number(start), end: Number(end) };
  });
}
