import {NEW_PROGRESS} from '../domain/scheduler';
import {objectOf} from './columns';
import {read} from './connection';

export const WORDS_WITH_PROGRESS =
  'word w LEFT JOIN progress p ON p.word_id = w.id';

const IN_SCOPE = {
  topic:
    "w.topic_id = ?1 ->> 'id' AND (?1 ->> 'level' IS NULL OR w.level = ?1 ->> 'level')",
  list: "w.list_id = ?1 ->> 'id'",
  due: "p.due_at <= ?1 ->> 'now'",
  favourites: 'w.id IN (SELECT word_id FROM progress WHERE favorite)',
  chosen: "w.id IN (SELECT value FROM json_each(?1, '$.wordIds'))",
};

/** Selects the JSON `item` for each word of a scope, in file order. */
export const selectInScope = (db, item, scope) =>
  db.json(
    `SELECT json_group_array(${item} ORDER BY w.position)
     FROM ${WORDS_WITH_PROGRESS} WHERE ${IN_SCOPE[scope.kind]}`,
    JSON.stringify(scope),
  );

export const WORD = `json_object(
  'id', w.id, 'term', w.term, 'translation', w.translation, 'level', w.level,
  'details', json(w.details), 'status', coalesce(p.status, 'new'),
  'favorite', json(iif(p.favorite, 'true', 'false')))`;

/** Gives a stored word the shape that it has in the content files. */
export const flatten = word => Object.assign(word, word.details);

const SELECT_CARD = `
  SELECT json_array(${WORD}, w.list_id,
    coalesce((SELECT name FROM topic WHERE id = w.topic_id), (SELECT name FROM word_list WHERE id = w.list_id)),
    iif(p.word_id IS NULL, NULL, ${objectOf('p', Object.keys(NEW_PROGRESS), ['manualStatus'])}))
  FROM ${WORDS_WITH_PROGRESS} WHERE w.id = ?`;

/** A word with its progress and where it belongs, or null. */
export const selectCard = async (db, id) => {
  const row = id && (await db.json(SELECT_CARD, id));
  if (!row) {
    return null;
  }
  const [word, listId, collection, progress] = row;
  return {
    ...flatten(word),
    listId,
    collection,
    progress: progress ?? NEW_PROGRESS,
  };
};

export const loadCard = id => read(db => selectCard(db, id));

export const loadWords = scope =>
  read(async db => (await selectInScope(db, WORD, scope)).map(flatten));
