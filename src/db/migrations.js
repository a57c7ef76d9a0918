// Migration n brings a database to format n. Those pending run as one transaction.
// Never edit a released one.
// Moments are milliseconds since 1970, except the ISO created_at and updated_at.
export const MIGRATIONS = [
  `
  CREATE TABLE topic (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    built_in INTEGER NOT NULL DEFAULT 1,
    last_studied_at INTEGER
  );

  CREATE TABLE word_list (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    level TEXT CHECK (level IN ('A1', 'A2', 'B1')),
    origin TEXT NOT NULL CHECK (origin IN ('user', 'catalog', 'import')),
    catalog_id TEXT UNIQUE,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE word (
    id TEXT PRIMARY KEY,
    term TEXT NOT NULL,
    translation TEXT NOT NULL,
    level TEXT CHECK (level IN ('A1', 'A2', 'B1')),
    topic_id TEXT REFERENCES topic (id),
    list_id TEXT REFERENCES word_list (id) ON DELETE CASCADE,
    source TEXT NOT NULL CHECK (source IN ('builtin', 'user', 'catalog', 'import')),
    created_at TEXT NOT NULL,
    position INTEGER NOT NULL,
    term_key TEXT,
    details TEXT,
    CHECK ((topic_id IS NULL) <> (list_id IS NULL))
  );
  CREATE INDEX word_in_topic ON word (topic_id, position) WHERE topic_id IS NOT NULL;
  CREATE UNIQUE INDEX word_in_list ON word (list_id, term_key) WHERE list_id IS NOT NULL;

  CREATE TABLE progress (
    word_id TEXT PRIMARY KEY REFERENCES word (id) ON DELETE CASCADE,
    status TEXT NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'learning', 'mastered')),
    ease REAL NOT NULL DEFAULT 2.5,
    interval_days INTEGER NOT NULL DEFAULT 0,
    reps INTEGER NOT NULL DEFAULT 0,
    lapses INTEGER NOT NULL DEFAULT 0,
    due_at INTEGER,
    last_reviewed_at INTEGER,
    manual_status INTEGER NOT NULL DEFAULT 0,
    review_count INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL DEFAULT 0,
    favorite INTEGER NOT NULL DEFAULT 0,
    favorite_order INTEGER
  );
  CREATE INDEX progress_by_due ON progress (due_at);
  CREATE INDEX progress_by_status ON progress (status);
  CREATE INDEX progress_favorites ON progress (favorite_order) WHERE favorite;

  -- Kept in order of word, so that deleting a list touches only its own pages.
  CREATE TABLE review_log (
    id TEXT NOT NULL,
    word_id TEXT NOT NULL REFERENCES word (id) ON DELETE CASCADE,
    rating TEXT NOT NULL CHECK (rating IN ('again', 'hard', 'good', 'easy')),
    reviewed_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    prev_status TEXT NOT NULL,
    new_status TEXT NOT NULL,
    PRIMARY KEY (word_id, id)
  ) WITHOUT ROWID;

  -- The log summed by day, so that no screen reads the log itself.
  CREATE TABLE daily_activity (
    local_date TEXT PRIMARY KEY,
    reviews INTEGER NOT NULL,
    new_words INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TRIGGER count_review AFTER INSERT ON review_log BEGIN
    INSERT INTO daily_activity VALUES (NEW.local_date, 1, NEW.prev_status = 'new')
    ON CONFLICT DO UPDATE SET reviews = reviews + 1, new_words = new_words + excluded.new_words;
  END;

  CREATE TRIGGER uncount_review AFTER DELETE ON review_log BEGIN
    UPDATE daily_activity
    SET reviews = reviews - 1, new_words = new_words - (OLD.prev_status = 'new')
    WHERE local_date = OLD.local_date;
  END;

  CREATE TABLE session (
    id TEXT PRIMARY KEY,
    scope_id TEXT NOT NULL UNIQUE,
    scope TEXT NOT NULL,
    words TEXT NOT NULL
  );

  CREATE TABLE session_step (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
    local_date TEXT NOT NULL,
    cards_left INTEGER NOT NULL,
    step TEXT NOT NULL
  );
  CREATE INDEX session_step_by_session ON session_step (session_id);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    voice_on INTEGER NOT NULL DEFAULT 1,
    auto_play INTEGER NOT NULL DEFAULT 0,
    speech_rate REAL NOT NULL DEFAULT 1 CHECK (speech_rate BETWEEN 0.5 AND 1.5),
    translation_lang TEXT NOT NULL DEFAULT 'en',
    daily_new_limit INTEGER NOT NULL DEFAULT 20 CHECK (daily_new_limit BETWEEN 5 AND 50),
    monitoring_opt_in INTEGER NOT NULL DEFAULT 0,
    level_filter TEXT CHECK (level_filter IN ('A1', 'A2', 'B1')),
    content_version TEXT
  );
  INSERT INTO settings (id) VALUES (1);
  `,
  `
  CREATE TABLE favorite (
    word_id TEXT PRIMARY KEY REFERENCES word (id) ON DELETE CASCADE,
    position INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX favorite_by_position ON favorite (position);
  INSERT INTO favorite SELECT word_id, coalesce(favorite_order, 0) FROM progress WHERE favorite;

  ALTER TABLE progress RENAME TO word_progress;
  CREATE TABLE progress (
    word_id TEXT NOT NULL REFERENCES word (id) ON DELETE CASCADE,
    kind TEXT NOT NULL DEFAULT 'meaning',
    status TEXT NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'learning', 'mastered')),
    ease REAL NOT NULL DEFAULT 2.5,
    interval_days INTEGER NOT NULL DEFAULT 0,
    reps INTEGER NOT NULL DEFAULT 0,
    lapses INTEGER NOT NULL DEFAULT 0,
    due_at INTEGER,
    last_reviewed_at INTEGER,
    manual_status INTEGER NOT NULL DEFAULT 0,
    review_count INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL DEFAULT 0,
    missed_slot TEXT,
    PRIMARY KEY (word_id, kind)
  ) WITHOUT ROWID;
  INSERT INTO progress
    SELECT word_id, 'meaning', status, ease, interval_days, reps, lapses, due_at,
      last_reviewed_at, manual_status, review_count, revision, NULL
    FROM word_progress WHERE due_at IS NOT NULL OR revision > 0 ORDER BY word_id;
  DROP TABLE word_progress;
  CREATE INDEX progress_by_due ON progress (due_at, revision);
  CREATE INDEX progress_by_start ON progress (due_at - interval_days * 86400000);
  CREATE INDEX progress_by_status ON progress (kind, status);

  -- A new column with a default rewrites no row, so this takes no longer with a million logs.
  ALTER TABLE review_log ADD COLUMN kind TEXT NOT NULL DEFAULT 'meaning';

  DROP TRIGGER count_review;
  DROP TRIGGER uncount_review;
  ALTER TABLE daily_activity RENAME TO word_activity;
  CREATE TABLE daily_activity (
    local_date TEXT NOT NULL,
    kind TEXT NOT NULL,
    reviews INTEGER NOT NULL,
    new_cards INTEGER NOT NULL,
    PRIMARY KEY (local_date, kind)
  ) WITHOUT ROWID;
  INSERT INTO daily_activity SELECT local_date, 'meaning', reviews, new_words FROM word_activity;
  DROP TABLE word_activity;

  CREATE TRIGGER count_review AFTER INSERT ON review_log BEGIN
    INSERT INTO daily_activity VALUES (NEW.local_date, NEW.kind, 1, NEW.prev_status = 'new')
    ON CONFLICT DO UPDATE SET reviews = reviews + 1, new_cards = new_cards + excluded.new_cards;
  END;

  CREATE TRIGGER uncount_review AFTER DELETE ON review_log BEGIN
    UPDATE daily_activity
    SET reviews = reviews - 1, new_cards = new_cards - (OLD.prev_status = 'new')
    WHERE local_date = OLD.local_date AND kind = OLD.kind;
  END;

  ALTER TABLE session RENAME COLUMN words TO cards;
  UPDATE session SET
    scope_id = scope_id || coalesce('.' || (scope ->> 'level'), ''),
    cards = (
      SELECT json_group_array(json_array(value ->> 0, 'meaning', value ->> 1) ORDER BY key)
      FROM json_each(cards));
  ALTER TABLE session DROP COLUMN scope;
  UPDATE session_step SET step = iif(
    step ->> 'action' = 'drop',
    json_object('action', 'drop', 'cards', (
      SELECT json_group_array(json_array(value, 'meaning')) FROM json_each(step, '$.wordIds'))),
    json_set(step, '$.kind', 'meaning'));

  CREATE TABLE studied (
    owner_id TEXT PRIMARY KEY,
    studied_at INTEGER NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO studied SELECT id, last_studied_at FROM topic WHERE last_studied_at IS NOT NULL;
  ALTER TABLE topic DROP COLUMN last_studied_at;

  -- The built-in word that an own word clearly is. It is worked out anew whenever either changes.
  ALTER TABLE word ADD COLUMN twin_id TEXT;

  CREATE TABLE practised (
    word_id TEXT NOT NULL REFERENCES word (id) ON DELETE CASCADE,
    scope_id TEXT NOT NULL,
    PRIMARY KEY (word_id, scope_id)
  ) WITHOUT ROWID;

  ALTER TABLE settings ADD COLUMN active_kinds TEXT NOT NULL DEFAULT '["meaning"]';
  ALTER TABLE settings ADD COLUMN recall_offered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD COLUMN practice_direction TEXT NOT NULL DEFAULT 'forward';
  ALTER TABLE settings ADD COLUMN drill TEXT NOT NULL
    DEFAULT '{"tenses":["presente"],"irregularOnly":false,"metOnly":false}';
  ALTER TABLE settings ADD COLUMN backed_up_at INTEGER;

  -- Inserting a step here stores its schedule, its log and its place in a session
  -- in one statement, so that a rating is a single trip to the database.
  CREATE VIEW card_change (step, local_date, session_id, cards_left) AS
    SELECT NULL, NULL, NULL, NULL WHERE false;

  CREATE TRIGGER change_card INSTEAD OF INSERT ON card_change BEGIN
    INSERT OR REPLACE INTO progress
      SELECT NEW.step ->> 'wordId', NEW.step ->> 'kind', p ->> 'status', p ->> 'ease',
        p ->> 'intervalDays', p ->> 'reps', p ->> 'lapses', p ->> 'dueAt', p ->> 'lastReviewedAt',
        p ->> 'manualStatus', p ->> 'reviewCount', p ->> 'revision', p ->> 'missedSlot'
      FROM (SELECT NEW.step ->> 'after' AS p) WHERE p IS NOT NULL;
    INSERT INTO review_log
      SELECT NEW.step ->> 'logId', NEW.step ->> 'wordId', NEW.step ->> 'action',
        NEW.step ->> '$.after.lastReviewedAt', NEW.local_date,
        NEW.step ->> '$.before.status', NEW.step ->> '$.after.status', NEW.step ->> 'kind'
      WHERE NEW.step ->> 'logId' IS NOT NULL;
    INSERT INTO session_step (session_id, local_date, cards_left, step)
      SELECT NEW.session_id, NEW.local_date, NEW.cards_left, NEW.step
      WHERE NEW.session_id IS NOT NULL;
  END;
  `,
];

/** SQL that brings a database from one format to another. An empty one has format 0. */
export const migrationScript = (from, to = MIGRATIONS.length) =>
  `${MIGRATIONS.slice(from, to).join(';')}; PRAGMA user_version = ${to}`;
