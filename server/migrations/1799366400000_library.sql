-- Up Migration

DO $$ BEGIN
  IF current_setting('server_encoding') <> 'UTF8' THEN
    RAISE 'The database encoding is %. Create it with ENCODING UTF8.',
      current_setting('server_encoding');
  END IF;
END $$;

-- Domains rather than table constraints: a domain is checked only when its column is assigned,
-- so renumbering a hymn does not decompress and measure its lyrics.
CREATE DOMAIN resource_id AS text COLLATE "C"
  CHECK (VALUE ~ '^[A-Za-z0-9_-]+$' AND char_length(VALUE) <= 64);
CREATE DOMAIN filter_name AS text CHECK (char_length(VALUE) BETWEEN 1 AND 120);
CREATE DOMAIN hymn_title AS text CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN hymn_lyrics AS text CHECK (char_length(VALUE) BETWEEN 1 AND 20000);
CREATE DOMAIN hymn_credit AS text CHECK (char_length(VALUE) BETWEEN 1 AND 300);
CREATE DOMAIN media_url AS text CHECK (VALUE ~* '^https?:' AND char_length(VALUE) <= 2000);

CREATE TABLE admins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- Null until the first sign-in.
  google_sub text UNIQUE
);

-- First sign-ins with a listed address for which Google is not authoritative.
CREATE TABLE unconfirmed_sign_ins (
  admin_id uuid NOT NULL REFERENCES admins ON DELETE CASCADE,
  google_sub text NOT NULL,
  attempted_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (admin_id, google_sub)
);

-- One row per write. The row with the highest version is the library's Meta.
CREATE TABLE publications (
  version integer PRIMARY KEY CHECK (version >= 1),
  -- Milliseconds since the Unix epoch, like hymns.updated_at.
  published_at bigint NOT NULL,
  kind text NOT NULL,
  -- A copy, so that history outlives the admin's removal. Null for the command line.
  admin_email text,
  source_version integer REFERENCES publications,
  hymn_counts jsonb NOT NULL,
  sample_hymns jsonb NOT NULL,
  -- Each is {before, after}, or null if unchanged.
  filters_change jsonb,
  board_change jsonb
);

-- Uniqueness is DEFERRABLE throughout: it is then checked after each statement instead of after
-- each row, which lets one statement exchange two values.
CREATE TABLE languages (
  id resource_id PRIMARY KEY,
  name filter_name NOT NULL,
  tag text CHECK (char_length(tag) BETWEEN 2 AND 35),
  sort_order integer NOT NULL,
  EXCLUDE (lower(name) WITH =) DEFERRABLE
);

CREATE TABLE categories (
  id resource_id PRIMARY KEY,
  name filter_name NOT NULL,
  sort_order integer NOT NULL,
  EXCLUDE (lower(name) WITH =) DEFERRABLE
);

CREATE TABLE songbooks (
  id resource_id PRIMARY KEY,
  name filter_name NOT NULL,
  abbr text NOT NULL CHECK (char_length(abbr) BETWEEN 1 AND 8),
  language_id resource_id REFERENCES languages ON DELETE SET NULL,
  sort_order integer NOT NULL,
  EXCLUDE (lower(name) WITH =) DEFERRABLE,
  EXCLUDE (lower(abbr) WITH =) DEFERRABLE
);

CREATE TABLE hymns (
  id resource_id PRIMARY KEY,
  songbook_id resource_id NOT NULL REFERENCES songbooks,
  number integer NOT NULL CHECK (number BETWEEN 1 AND 99999),
  title hymn_title NOT NULL,
  language_id resource_id NOT NULL REFERENCES languages,
  category_ids text[] NOT NULL,
  version integer NOT NULL,
  updated_at bigint NOT NULL,
  updated_by text NOT NULL,
  author hymn_credit,
  tune hymn_credit,
  meter hymn_credit,
  copyright hymn_credit,
  audio_url media_url,
  youtube_url media_url,
  lyrics hymn_lyrics NOT NULL,
  UNIQUE (songbook_id, number) DEFERRABLE
);
CREATE INDEX ON hymns (version);

-- Every row of hymns that a write updated or deleted. A migration that adds a column to hymns
-- adds it here too.
CREATE TABLE hymn_revisions (
  replaced_version integer NOT NULL,
  LIKE hymns,
  PRIMARY KEY (id, version),
  CHECK (version < replaced_version)
);
CREATE INDEX ON hymn_revisions (version);
CREATE INDEX ON hymn_revisions (replaced_version);

CREATE TABLE boards (
  id resource_id PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  -- Text, because the API's ISO dates include year 0, which the date type rejects.
  date text NOT NULL CHECK (date ~ '^\d{4}-\d{2}-\d{2}$'),
  entries jsonb NOT NULL CHECK (jsonb_array_length(entries) BETWEEN 1 AND 50),
  version integer NOT NULL
);

-- PostgreSQL has no foreign keys on array elements. These triggers are the one on
-- hymns.category_ids, checked once per statement.
CREATE FUNCTION check_categories_exist() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  IF EXISTS (SELECT unnest(category_ids) FROM written_hymns EXCEPT SELECT id FROM categories) THEN
    RAISE foreign_key_violation USING MESSAGE = 'hymns.category_ids names an unknown category';
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION check_categories_unused() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  IF EXISTS (SELECT id FROM deleted_categories INTERSECT SELECT unnest(category_ids) FROM hymns) THEN
    RAISE foreign_key_violation USING MESSAGE = 'hymns.category_ids still names the category';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_inserted_categories AFTER INSERT ON hymns
  REFERENCING NEW TABLE AS written_hymns EXECUTE FUNCTION check_categories_exist();
CREATE TRIGGER check_updated_categories AFTER UPDATE ON hymns
  REFERENCING NEW TABLE AS written_hymns EXECUTE FUNCTION check_categories_exist();
CREATE TRIGGER check_deleted_categories AFTER DELETE ON categories
  REFERENCING OLD TABLE AS deleted_categories EXECUTE FUNCTION check_categories_unused();
