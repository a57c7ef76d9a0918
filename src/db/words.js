import {flagOf} from './columns';
import {read, writeStatement} from './connection';

/** Words `w` with the progress `p` of their meaning cards, which is what a word's status is. */
export const WORDS_WITH_PROGRESS =
  "word w LEFT JOIN progress p ON p.word_id = w.id AND p.kind = 'meaning'";

const GIVEN_WORDS = 'w.id IN (SELECT value FROM json_each($wordIds))';

/** For each kind of scope, the condition on a word `w`. It takes the parameters of `scopeParams`. */
export const IN_SCOPE = {
  due: 'true',
  topic: 'w.topic_id = $ownerId AND ($level IS NULL OR w.level = $level)',
  list: 'w.list_id = $ownerId',
  favourites: 'w.id IN (SELECT word_id FROM favorite)',
  deck: GIVEN_WORDS,
  chosen: GIVEN_WORDS,
};

export const scopeParams = ({id, ownerId, level, wordIds = []}) => ({
  $scopeId: id ?? null,
  $ownerId: ownerId ?? null,
  $level: level ?? null,
  $wordIds: JSON.stringify(wordIds),
});

export const WORD = `json_object(
  'id', w.id, 'term', w.term, 'translation', w.translation, 'level', w.level,
  'details', json(w.details), 'status', coalesce(p.status, 'new'),
  'favorite', ${flagOf('w.id IN (SELECT word_id FROM favorite)')})`;

/** Gives a stored word the shape that it has in the content files. */
export const flatten = word => Object.assign(word, word.details);

/** The words of a scope, in file order. */
export const loadWords = scope =>
  read(async db => {
    const words = await db.json(
      `SELECT json_group_array(${WORD} ORDER BY w.position)
       FROM ${WORDS_WITH_PROGRESS} WHERE ${IN_SCOPE[scope.kind]}`,
      scopeParams(scope),
    );
    return words.map(flatten);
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
