-- Up Migration
CREATE TABLE translations (
  id text PRIMARY KEY,
  name text NOT NULL
);

-- Verses keep the translation's own numbering. The primary key serves a chapter in verse order.
CREATE TABLE verses (
  translation_id text NOT NULL REFERENCES translations (id) ON DELETE CASCADE,
  book_id smallint NOT NULL CHECK (book_id BETWEEN 1 AND 66),
  chapter smallint NOT NULL CHECK (chapter >= 1),
  verse smallint NOT NULL CHECK (verse >= 1),
  text text NOT NULL CHECK (text <> ''),
  PRIMARY KEY (translation_id, book_id, chapter, verse)
);

-- Down Migration
DROP TABLE verses;
DROP TABLE translations;
