import { PLAN_DAYS } from '../../../src/domain/plan/plan-days';
import { listPassageKeys, type PassageKey } from '../../../src/domain/plan/plan-passage';
import {
  countCompleteDays,
  findCurrentDay,
  findNextPassage,
  type PlanProgress,
} from '../../../src/domain/plan/plan-progress';

const DAY_1 = PLAN_DAYS[0]!;
const ALL_PASSAGES = PLAN_DAYS.flatMap(listPassageKeys);

function createProgress(donePassages: PassageKey[]): PlanProgress {
  return { startDate: '2027-01-09', donePassages };
}

function listPassagesOfDays(days: number[]): PassageKey[] {
  return ALL_PASSAGES.filter(({ day }) => days.includes(day));
}

describe('findCurrentDay', () => {
  it.each([
    { completeDays: [], expectedDay: 1 },
    { completeDays: [1], expectedDay: 2 },
    { completeDays: [1, 2, 5], expectedDay: 3 },
    { completeDays: [30], expectedDay: 1 },
  ])('returns day $expectedDay when days $completeDays are complete', ({ completeDays, expectedDay }) => {
    expect(findCurrentDay(createProgress(listPassagesOfDays(completeDays)))?.day).toBe(expectedDay);
  });

  it('returns undefined when every day is complete', () => {
    expect(findCurrentDay(createProgress(ALL_PASSAGES))).toBeUndefined();
  });
});

describe('countCompleteDays', () => {
  it('counts days that were completed out of order', () => {
    expect(countCompleteDays(createProgress(listPassagesOfDays([4, 17])))).toBe(2);
  });

  it('does not count a day with an unread passage', () => {
    expect(countCompleteDays(createProgress(listPassagesOfDays([1]).slice(1)))).toBe(0);
  });

  it('ignores a passage that is not in the plan', () => {
    const donePassages = [0, 1, 9].map((passageIndex) => ({ day: 1, passageIndex }));

    expect(countCompleteDays(createProgress(donePassages))).toBe(0);
  });
});

describe('findNextPassage', () => {
  it('prefers a later passage to an earlier one', () => {
    expect(findNextPassage(createProgress([]), DAY_1, 1)).toEqual({ day: 1, passageIndex: 2 });
  });

  it('skips a passage that is done', () => {
    const progress = createProgress([{ day: 1, passageIndex: 1 }]);

    expect(findNextPassage(progress, DAY_1, 0)).toEqual({ day: 1, passageIndex: 2 });
  });

  it('returns an earlier unread passage after the last passage', () => {
    expect(findNextPassage(createProgress([]), DAY_1, 2)).toEqual({ day: 1, passageIndex: 0 });
  });

  it('returns undefined when every other passage is done', () => {
    expect(findNextPassage(createProgress(listPassagesOfDays([1]).slice(1)), DAY_1, 0)).toBeUndefined();
  });
});
