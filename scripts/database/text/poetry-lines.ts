import { minBy } from 'es-toolkit';

import type { Capital, CapitalKind } from './capitals';
import type { TextRange } from '../../../src/domain/verse';

interface SplitRule {
  kind: CapitalKind;
  /** A shorter line stays whole. Lengths are in characters. */
  minLineLength: number;
  minPartLength: number;
}

/** When an ambiguous capital splits a line, in order of precedence. */
const SPLIT_RULES: readonly SplitRule[] = [
  { kind: 'clause', minLineLength: 46, minPartLength: 15 },
  { kind: 'name', minLineLength: 62, minPartLength: 20 },
];

/** Returns the offset of each line: 0, every `line` capital, and each ambiguous capital that splits a long line. */
export function computeLineOffsets(textLength: number, capitals: readonly Capital[]): number[] {
  const certainOffsets = [0, ...capitals.filter(({ kind }) => kind === 'line').map(({ offset }) => offset)];
  return certainOffsets.flatMap((start, index) =>
    splitLine({ start, end: certainOffsets[index + 1] ?? textLength }, capitals),
  );
}

function splitLine({ start, end }: TextRange, capitals: readonly Capital[]): number[] {
  const midpoint = (start + end) / 2;
  for (const rule of SPLIT_RULES) {
    if (end - start < rule.minLineLength) continue;
    const candidates = capitals.filter(
      ({ kind, offset }) => kind === rule.kind && Math.min(offset - start, end - offset) >= rule.minPartLength,
    );
    const capital = minBy(candidates, ({ offset }) => Math.abs(offset - midpoint));
    if (!capital) continue;
    return [
      ...splitLine({ start, end: capital.offset }, capitals),
      ...splitLine({ start: capital.offset, end }, capitals),
    ];
  }
  return [start];
}
