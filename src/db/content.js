import {CONTENT_VERSION, loadTopics} from '../content';
import {iso} from './columns';
import {write} from './connection';
import {linkTwins} from './twins';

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

// Words still at this position after the update have left the content.
const RETIRED = 1000000;

// Such a word stays with a learner who has studied or starred it.
const DELETE_RETIRED_WORDS = `
  DELETE FROM word WHERE topic_id IS NOT NULL AND position = ${RETIRED}
    AND id NOT IN (SELECT word_id FROM progress)
    AND id NOT IN (SELECT word_id FROM favorite)`;

/** Brings the built-in words up to the bundled content, within the caller's transaction. */
export const upsertContent = async (db, now) => {
  const topics = await loadTopics();
  await db.script(
    `UPDATE word SET position = ${RETIRED} WHERE topic_id IS NOT NULL`,
  );
  for (const {id, name, icon, sortOrder, words} of topics) {
    await db.run(UPSERT_TOPIC, id, name, icon, sortOrder);
    await db.run(UPSERT_WORDS, id, iso(now), JSON.stringify(words));
  }
  await db.script(DELETE_RETIRED_WORDS);
  await db.run('UPDATE settings SET content_version = ?', CONTENT_VERSION);
  await linkTwins(db);
};

/** Reads queue behind it. */
export const storeContent = now => write(db => upsertContent(db, now));
