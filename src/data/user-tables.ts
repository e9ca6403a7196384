export const USER_TABLES = [
  'cached_chapters',
  'favorites',
  'highlights',
  'history_entries',
  'journal_entries',
  'lesson_passages',
  'lessons',
  'notes',
  'plan_progress',
  'plan_state',
  'recent_searches',
] as const;

export type UserTable = (typeof USER_TABLES)[number];
