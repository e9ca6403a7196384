import { formatRangeReference } from '../reference-format';
import { encodeVerseId, MAX_VERSE_NUMBER, type VerseRange } from '../verse-id';
import { PLAN_DAYS, type PlanDay, type PlanPassage } from './plan-days';

/** Identifies a passage of the plan. `day` starts at 1 and `passageIndex` at 0. */
export interface PassageKey {
  day: number;
  passageIndex: number;
}

export function findPlanDay(day: number): PlanDay | undefined {
  return PLAN_DAYS[day - 1];
}

export function findPassage({ day, passageIndex }: PassageKey): PlanPassage | undefined {
  return findPlanDay(day)?.passages[passageIndex];
}

export function getPassage(key: PassageKey): PlanPassage {
  const passage = findPassage(key);
  if (!passage) throw new RangeError(`No plan passage exists for day ${key.day} and passageIndex ${key.passageIndex}`);
  return passage;
}

export function listPassageKeys({ day, passages }: PlanDay): PassageKey[] {
  return passages.map((_, passageIndex) => ({ day, passageIndex }));
}

export function getPassageRange({ bookId, chapter, fromVerse, toVerse }: PlanPassage): VerseRange {
  return {
    startVerseId: encodeVerseId({ bookId, chapter, verse: fromVerse ?? 1 }),
    endVerseId: encodeVerseId({ bookId, chapter, verse: toVerse ?? MAX_VERSE_NUMBER }),
  };
}

/** Formats "1 Samuel 17" or "1 Samuel 16:1–13". */
export function formatPassageReference(key: PassageKey): string {
  return formatRangeReference(getPassageRange(getPassage(key)));
}
