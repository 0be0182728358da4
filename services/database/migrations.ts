/**
 * The device schema. Element N migrates a database from `user_version` N to N + 1, so a released
 * element never changes. The search index has its own version: see `services/search/`.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE library_meta (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    version INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE languages (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    tag TEXT,
    sort_order INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE songbooks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    abbr TEXT NOT NULL,
    language_id TEXT,
    sort_order INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX songbooks_by_order ON songbooks (sort_order, id);

  -- The *_key columns hold folded text, for sorting and matching.
  -- lyrics is last, so that reading the other columns never follows its overflow pages.
  CREATE TABLE hymns (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    songbook_id TEXT NOT NULL,
    number INTEGER NOT NULL,
    title TEXT NOT NULL,
    language_id TEXT NOT NULL,
    title_key TEXT NOT NULL,
    first_line TEXT NOT NULL,
    first_line_key TEXT NOT NULL,
    tune_key TEXT,
    author TEXT,
    tune TEXT,
    meter TEXT,
    copyright TEXT,
    audio_url TEXT,
    youtube_url TEXT,
    lyrics TEXT NOT NULL
  );
  CREATE INDEX hymns_by_songbook ON hymns (songbook_id, number);
  CREATE INDEX hymns_by_language ON hymns (language_id, number);
  CREATE INDEX hymns_by_title ON hymns (title_key);
  CREATE INDEX hymns_by_first_line ON hymns (first_line_key);
  CREATE INDEX hymns_by_tune ON hymns (tune_key) WHERE tune_key IS NOT NULL;

  CREATE TABLE hymn_categories (
    hymn_row_id INTEGER NOT NULL,
    category_id TEXT NOT NULL,
    PRIMARY KEY (hymn_row_id, category_id)
  ) WITHOUT ROWID;
  CREATE INDEX hymn_categories_by_category ON hymn_categories (category_id);

  CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    entries_json TEXT NOT NULL,
    version INTEGER NOT NULL
  ) WITHOUT ROWID;
  `,
];
