// Links own words to the built-in words that they clearly are.
import {createTwinFinder} from '../domain/twins';
import {read} from './connection';
import {WORD, WORDS_WITH_PROGRESS, wordOf} from './words';

let finder = {};

const loadTwinFinder = async db => {
  const version = await db.value('SELECT content_version FROM settings');
  if (finder.version !== version) {
    const rows = await db.json(
      `SELECT json_group_array(${WORD}) FROM ${WORDS_WITH_PROGRESS} WHERE w.topic_id IS NOT NULL`,
    );
    finder = {version, find: createTwinFinder(rows.map(wordOf))};
  }
  return finder.find;
};

/** Gets the next `linkTwins` ready. */
export const prepareTwins = () => read(loadTwinFinder).catch(() => {});

/** Renews the twin of each own word that meets `condition`. */
export const linkTwins = async (db, condition = 'true', ...params) => {
  const words = await db.json(
    `SELECT json_group_array(json_array(id, term, translation, twin_id))
     FROM word WHERE list_id IS NOT NULL AND ${condition}`,
    ...params,
  );
  if (words.length > 0) {
    const find = await loadTwinFinder(db);
    const changes = words.flatMap(([id, term, translation, before]) => {
      const twinId = find({term, translation})?.id ?? null;
      return twinId === before ? [] : [[id, twinId]];
    });
    await db.run(
      'UPDATE word SET twin_id = link.value ->> 1 FROM json_each(?) link WHERE word.id = link.value ->> 0',
      JSON.stringify(changes),
    );
  }
};
