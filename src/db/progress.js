import {DAY, startOfDay} from '../domain/days';
import {NEW_PROGRESS, knownProgress, progressAfter} from '../domain/scheduler';
import {objectOf} from './columns';
import {read, write} from './connection';
import {isMisdated} from './due';
import {
  IN_SCOPE,
  WORD,
  WORDS_WITH_PROGRESS,
  scopeParams,
  wordOf,
} from './words';

const SELECT_WORD = `
  SELECT json_array(${WORD}, w.list_id,
    coalesce((SELECT name FROM topic WHERE id = w.topic_id), (SELECT name FROM word_list WHERE id = w.list_id)),
    (SELECT json_group_object(c.kind, ${objectOf('c', Object.keys(NEW_PROGRESS), ['manualStatus'])})
     FROM progress c WHERE c.word_id = w.id),
    (SELECT json_group_array(c.kind) FROM progress c WHERE c.word_id = w.id AND ${isMisdated('c')}))
  FROM ${WORDS_WITH_PROGRESS} WHERE w.id = $id`;

const selectWord = async (db, id, now) => {
  const row = await db.json(SELECT_WORD, {$id: id, $now: now});
  if (!row) {
    return null;
  }
  const [word, listId, collection, schedules, misdatedKinds] = row;
  return {
    ...wordOf(word),
    listId,
    collection,
    schedules: {meaning: NEW_PROGRESS, ...schedules},
    misdatedKinds,
  };
};

/** A word with where it belongs and its `schedules` by kind of card, or null. */
export const loadWord = (id, now) => read(db => selectWord(db, id, now));

/** Whether any word's meaning has reached an interval of `days`, other than by a mark made today. */
export const loadHasSettledWord = (days, now) =>
  read(db =>
    db.json(
      `SELECT EXISTS (SELECT 1 FROM progress WHERE kind = 'meaning' AND interval_days >= ?
         AND (NOT manual_status OR due_at - interval_days * ${DAY} < ?))`,
      days,
      // A mark counts from midnight, give or take daylight saving.
      startOfDay(now) - DAY / 2,
    ),
  );

/** `progress` under a name of its own. A count would be given out again after an undo. */
export const revised = progress => ({
  ...progress,
  revision: 1 + Math.floor(Math.random() * 2 ** 30),
});

/** Stores schedules, each given as {wordId, kind, after}. */
export const storeProgress = (db, changes) =>
  db.run(
    'INSERT INTO card_change (step) SELECT value FROM json_each(?)',
    JSON.stringify(changes),
  );

/** Marks a word's meaning card outside a session, or resets all its cards. */
export const changeProgress = (wordId, action, now) =>
  write(async db => {
    const {schedules} = await selectWord(db, wordId, now);
    const kinds = action === 'reset' ? Object.keys(schedules) : ['meaning'];
    await storeProgress(
      db,
      kinds.map(kind => ({
        wordId,
        kind,
        after: revised(progressAfter(schedules[kind], action, now)),
      })),
    );
  });

/**
 * Masters those of `wordIds` that have not begun, with their returns spread out.
 * Resolves to a function that makes them new again, but for any that have moved on since.
 */
export const markKnown = (wordIds, now) =>
  write(async db => {
    const unseen = await db.json(
      `SELECT json_group_array(w.id ORDER BY w.position) FROM ${WORDS_WITH_PROGRESS}
       WHERE ${IN_SCOPE.chosen} AND p.due_at IS NULL`,
      scopeParams({wordIds}),
    );
    const changes = unseen.map((wordId, index) => ({
      wordId,
      kind: 'meaning',
      after: revised(knownProgress(index, unseen.length, now)),
    }));
    await storeProgress(db, changes);
    return () =>
      write(() =>
        db.run(
          `DELETE FROM progress WHERE (word_id, kind, revision) IN (
             SELECT value ->> 'wordId', 'meaning', value ->> '$.after.revision' FROM json_each(?))`,
          JSON.stringify(changes),
        ),
      );
  });

/** Clears every schedule and log. Lists, favourites and settings stay. */
export const clearAllProgress = db =>
  db.script(`
      DELETE FROM session;
      DELETE FROM daily_activity;
      DELETE FROM review_log;
      DELETE FROM progress;
      DELETE FROM practised;
      DELETE FROM studied`);
