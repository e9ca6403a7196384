// Timestamps are milliseconds since the Unix epoch. Dates are local calendar dates, as YYYY-MM-DD.
// Text ids are random, so records from two devices can be merged.
const CREATE_USER_TABLES = `
CREATE TABLE recent_searches (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  query TEXT NOT NULL,
  testament TEXT NOT NULL CHECK (testament IN ('ALL', 'OT', 'NT')),
  book_id INTEGER,
  result_count INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX recent_searches_by_query ON recent_searches (query COLLATE NOCASE, testament, ifnull(book_id, 0));

CREATE TABLE highlights (
  verse_id INTEGER PRIMARY KEY,
  color TEXT NOT NULL CHECK (color IN ('yellow', 'green', 'blue', 'pink', 'purple')),
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX highlights_by_updated_at ON highlights (updated_at);
CREATE INDEX highlights_by_color ON highlights (color, updated_at);

CREATE TABLE favorites (
  verse_id INTEGER PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('reader', 'reflection')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX favorites_by_created_at ON favorites (created_at);

-- search_text is text with case and accents folded, which SQLite cannot do for non-ASCII letters.
CREATE TABLE notes (
  verse_id INTEGER PRIMARY KEY,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX notes_by_updated_at ON notes (updated_at);

CREATE TABLE journal_entries (
  date TEXT PRIMARY KEY,
  verse_id INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE history_entries (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  book_id INTEGER NOT NULL,
  chapter INTEGER NOT NULL,
  translation_id TEXT NOT NULL,
  opened_at INTEGER NOT NULL
) STRICT;
CREATE INDEX history_entries_by_opened_at ON history_entries (opened_at);
CREATE INDEX history_entries_by_chapter ON history_entries (book_id, chapter, opened_at);

-- A passage is done when it has a row.
CREATE TABLE plan_progress (
  day INTEGER NOT NULL,
  passage_index INTEGER NOT NULL,
  done_at INTEGER NOT NULL,
  PRIMARY KEY (day, passage_index)
) STRICT;

CREATE TABLE plan_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  start_date TEXT NOT NULL
) STRICT;

CREATE TABLE lessons (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  title TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

-- position orders the passages of a lesson. It can have gaps.
CREATE TABLE lesson_passages (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  lesson_id TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  start_verse_id INTEGER NOT NULL,
  end_verse_id INTEGER NOT NULL,
  comment TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX lesson_passages_by_lesson ON lesson_passages (lesson_id, position);

CREATE TABLE cached_chapters (
  translation_id TEXT NOT NULL,
  book_id INTEGER NOT NULL,
  chapter INTEGER NOT NULL,
  verses_json TEXT NOT NULL,
  fetched_at INTEGER NOT NULL,
  PRIMARY KEY (translation_id, book_id, chapter)
) STRICT;
`;

/** Append-only: the script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [CREATE_USER_TABLES];
