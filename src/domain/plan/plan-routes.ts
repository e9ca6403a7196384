import { buildRangePath } from '../routes';
import { getPassage, getPassageRange, type PassageKey } from './plan-passage';

export function buildPlanDayPath(day: number): string {
  return `/plan/${day}`;
}

/** Returns the Reader path for a plan passage. `planDay` and `passageIndex` make the Reader show "Mark as read". */
export function buildPassagePath(key: PassageKey): string {
  const rangePath = buildRangePath(getPassageRange(getPassage(key)));
  const separator = rangePath.includes('?') ? '&' : '?';
  return `${rangePath}${separator}planDay=${key.day}&passageIndex=${key.passageIndex}`;
}
