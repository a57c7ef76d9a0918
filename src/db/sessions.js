// Stores a study session step by step. Its commits have the session's id as their author.
import {localDate} from '../domain/days';
import {flagOf} from './columns';
import {read, write, writeStatement} from './connection';
import {ACTIVE_KINDS, INTAKE, dayParams} from './due';
import {storeProgress} from './progress';

/** A session replaces the last one of its scope, and clears away those of other days. */
const insertSession = async (db, {id, scope, cards}, now) => {
  await db.run(
    `DELETE FROM session WHERE scope_id = ?
       OR id NOT IN (SELECT session_id FROM session_step WHERE local_date = ?)`,
    scope.id,
    localDate(now),
  );
  await db.run(
    'INSERT INTO session (id, scope_id, cards) VALUES (?, ?, ?)',
    id,
    scope.id,
    JSON.stringify(cards),
  );
  if (scope.ownerId) {
    await db.run(
      'INSERT OR REPLACE INTO studied VALUES (?, ?)',
      scope.ownerId,
      now,
    );
  }
};

/** Stores the steps that `session` has gained, with their schedules and logs. */
export const saveSteps = (session, now) => {
  const {id, steps, savedSteps, queue} = session;
  const insertSteps = db =>
    db.run(
      'INSERT INTO card_change SELECT value, ?, ?, ? FROM json_each(?)',
      localDate(now),
      id,
      queue.length,
      JSON.stringify(steps.slice(savedSteps)),
    );
  return savedSteps > 0
    ? writeStatement(insertSteps, id)
    : write(async db => {
        await insertSession(db, session, now);
        await insertSteps(db);
      }, id);
};

/** Takes back `answer`. `session` is what is left without it. */
export const saveUndo = (session, {wordId, kind, before, logId}) =>
  write(async db => {
    await storeProgress(db, [{wordId, kind, after: before}]);
    await db.run(
      'DELETE FROM review_log WHERE word_id = ? AND id = ?',
      wordId,
      logId,
    );
    await db.run(
      `DELETE FROM session_step WHERE id IN (
         SELECT id FROM session_step WHERE session_id = ? ORDER BY id LIMIT -1 OFFSET ?)`,
      session.id,
      session.steps.length,
    );
  }, session.id);

/** SQL for the scope ids of today's sessions that had cards left, the latest first. */
export const OPEN_SCOPE_IDS = `
  SELECT json_group_array(scope_id ORDER BY last.id DESC)
  FROM session JOIN session_step last
    ON last.id = (SELECT max(id) FROM session_step WHERE session_id = session.id)
  WHERE last.local_date = $date AND last.cards_left > 0`;

/** A scope's open session as {id, cards, steps, listName}, or null. */
export const loadOpenSession = (scopeId, now) =>
  read(db =>
    db.json(
      `SELECT json_object('id', id, 'cards', json(cards),
         'steps', (SELECT json_group_array(json(step) ORDER BY id) FROM session_step WHERE session_id = s.id),
         'listName', (SELECT name FROM word_list WHERE id = scope_id))
       FROM session s
       WHERE scope_id = $scopeId AND scope_id IN (SELECT value FROM json_each((${OPEN_SCOPE_IDS})))`,
      {$scopeId: scopeId, $date: localDate(now)},
    ),
  );

/**
 * Today's `intake`, and for each of `cards` its `states` now: [revision, isNew], or null
 * where its word is gone or its kind is turned off.
 */
export const loadCardStates = (cards, now) =>
  read(db =>
    db.json(
      `SELECT json_object('intake', (${INTAKE}), 'states', json_group_array(
         iif(w.id IS NULL OR card.value ->> 1 NOT IN (${ACTIVE_KINDS}), NULL,
           json_array(coalesce(p.revision, 0), ${flagOf('p.due_at IS NULL')})) ORDER BY card.key))
       FROM json_each($cards) card
         LEFT JOIN word w ON w.id = card.value ->> 0
         LEFT JOIN progress p ON p.word_id = w.id AND p.kind = card.value ->> 1`,
      {...dayParams(now), $cards: JSON.stringify(cards)},
    ),
  );
