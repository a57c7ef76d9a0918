import {LEVELS} from '../domain/words';
import {read, writeStatement} from './connection';

/** Words `w` with the progress `p` of their meaning cards, which is what a word's status is. */
export const WORDS_WITH_PROGRESS =
  "word w LEFT JOIN progress p ON p.word_id = w.id AND p.kind = 'meaning'";

const GIVEN_WORDS = 'w.id IN (SELECT value FROM json_each($wordIds))';

const MISSED_SHOWN = 10;

/** The rows (word_id, misses) of the words most often rated Again, on any of their cards. */
export const MISSED_MOST = `
  SELECT word_id, sum(lapses) AS misses FROM progress WHERE lapses > 0
  GROUP BY word_id ORDER BY misses DESC, max(last_reviewed_at) DESC LIMIT ${MISSED_SHOWN}`;

/** For each kind of scope, the condition on a word `w`. It takes the parameters of `scopeParams`. */
export const IN_SCOPE = {
  due: 'true',
  topic: 'w.topic_id = $ownerId AND ($level IS NULL OR w.level = $level)',
  list: 'w.list_id = $ownerId',
  favourites: 'w.id IN (SELECT word_id FROM favorite)',
  missed: `w.id IN (SELECT word_id FROM (${MISSED_MOST}))`,
  status:
    "w.id IN (SELECT word_id FROM progress WHERE kind = 'meaning' AND status = $scopeId)",
  deck: GIVEN_WORDS,
  chosen: GIVEN_WORDS,
};

export const scopeParams = ({id, ownerId, level, wordIds = []}) => ({
  $scopeId: id ?? null,
  $ownerId: ownerId ?? null,
  $level: level ?? null,
  $wordIds: JSON.stringify(wordIds),
});

// An own word is shown as its twin is written, and keeps its own translation and prompt.
export const DETAILS = `coalesce(w.details, (
  SELECT json_set(json_remove(details, '$.hint', '$.cue'), '$.term', term) FROM word WHERE id = w.twin_id))`;

/** SQL for a word `w` with its progress `p`, as the row that `wordOf` reads. */
export const WORD = `json_array(w.id, w.term, w.translation, w.level, p.status,
  w.id IN (SELECT word_id FROM favorite), json(${DETAILS}))`;

/**
 * Gives a stored word the shape that it has in the content files. An own word's `term` may be
 * its twin's, and `storedTerm` is what the learner wrote.
 */
export const wordOf = ([
  id,
  term,
  translation,
  level,
  status,
  star,
  details,
]) => ({
  id,
  term,
  storedTerm: term,
  translation,
  level,
  status: status ?? 'new',
  favorite: Boolean(star),
  ...details,
});

/** The words of a scope, in file order. */
export const loadWords = scope =>
  read(async db => {
    const rows = await db.json(
      `SELECT json_group_array(${WORD} ORDER BY w.position)
       FROM ${WORDS_WITH_PROGRESS} WHERE ${IN_SCOPE[scope.kind]}`,
      scopeParams(scope),
    );
    return rows.map(wordOf);
  });

/** Every word with the name of its `collection`: the built-in ones by level, then the learner's own. */
export const loadAllWords = () =>
  read(async db => {
    const groups = await db.json(
      `SELECT json_group_array(json_array(name, (
         SELECT json_group_array(${WORD}) FROM ${WORDS_WITH_PROGRESS}
         WHERE w.topic_id = owner.id AND w.level = owner.level OR w.list_id = owner.id)))
       FROM (SELECT topic.id, name, value AS level, key, sort_order FROM topic, json_each(?1)
             UNION ALL SELECT id, name, NULL, json_array_length(?1), rowid FROM word_list
             ORDER BY 4, 5) owner`,
      JSON.stringify(LEVELS),
    );
    return groups.flatMap(([collection, rows]) =>
      rows.map(row => Object.assign(wordOf(row), {collection})),
    );
  });

export const saveFavorite = (wordId, favorite) =>
  writeStatement(db =>
    db.run(
      favorite
        ? 'INSERT OR REPLACE INTO favorite SELECT ?, coalesce(max(position), 0) + 1 FROM favorite'
        : 'DELETE FROM favorite WHERE word_id = ?',
      wordId,
    ),
  );
