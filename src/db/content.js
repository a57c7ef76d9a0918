import {CONTENT_VERSION, loadTopics} from '../content';
import {iso} from './columns';
import {write} from './connection';

const UPSERT_TOPIC = `
  INSERT INTO topic (id, name, icon, sort_order) VALUES (?, ?, ?, ?)
  ON CONFLICT DO UPDATE SET name = excluded.name, icon = excluded.icon, sort_order = excluded.sort_order`;

const UPSERT_WORDS = `
  INSERT INTO word (id, term, translation, level, details, topic_id, source, created_at, position)
  SELECT value ->> 'id', value ->> 'term', value ->> 'translation', value ->> 'level',
    json_remove(value, '$.id', '$.term', '$.translation', '$.level'), ?, 'builtin', ?, key
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET term = excluded.term, translation = excluded.translation,
    level = excluded.level, details = excluded.details, topic_id = excluded.topic_id,
    position = excluded.position`;

// A word that left the content stays with a learner who has studied or starred it.
const DELETE_UNTOUCHED_WORDS = `
  DELETE FROM word WHERE topic_id IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM progress WHERE word_id = word.id)`;

/** Brings the built-in words up to the bundled content, which is loaded only if it has changed. */
export const syncContent = now =>
  write(async db => {
    const stored = await db.json(
      'SELECT json_quote(content_version) FROM settings',
    );
    if (stored === CONTENT_VERSION) {
      return;
    }
    const topics = await loadTopics();
    await db.run(DELETE_UNTOUCHED_WORDS);

    for (const {id, name, icon, sortOrder, words} of topics) {
      await db.run(UPSERT_TOPIC, id, name, icon, sortOrder);
      await db.run(UPSERT_WORDS, id, iso(now), JSON.stringify(words));
    }
    await db.run('UPDATE settings SET content_version = ?', CONTENT_VERSION);
  });
