// Saves a study session step by step. Each change resolves to {session, card}.
import {randomUUID} from 'expo-crypto';
import {localDate} from '../domain/days';
import {isRating, progressAfter} from '../domain/scheduler';

import {queueOf, withStep, withoutLastStep} from '../domain/session';
import {read, write} from './connection';

import {storeProgress} from './progress';
import {selectCard} from './words';

export const withCurrentCard = async (db, session) => ({
  session,
  card: await selectCard(db, queueOf(session)[0]),
});

/** A session replaces the last one of its scope, and clears away those of other days. */
const insertSession = async (db, {id, scope, words}, now) => {
  await db.run(
    `DELETE FROM session WHERE scope_id = ?
       OR id NOT IN (SELECT session_id FROM session_step WHERE local_date = ?)`,
    scope.id,
    localDate(now),
  );
  await db.run(
    'INSERT INTO session VALUES (?, ?, ?, ?)',
    id,
    scope.id,
    JSON.stringify(scope),
    JSON.stringify(words),
  );
  await db.run(
    'UPDATE topic SET last_studied_at = ? WHERE id = ?',
    now,
    scope.id,
  );
};

const insertLastStep = (db, session, now) =>
  db.run(
    'INSERT INTO session_step (session_id, local_date, cards_left, step) VALUES (?, ?, ?, ?)',
    session.id,
    localDate(now),
    queueOf(session).length,
    JSON.stringify(session.steps.at(-1)),
  );

/** Rates or marks the current card. */
export const saveAnswer = (session, card, action, now) =>
  write(async db => {
    const before = card.progress;
    const after = progressAfter(before, action, now);
    const logId = isRating(action) ? randomUUID() : null;
    if (session.steps.length === 0) {
      await insertSession(db, session, now);
    } else if (session.hasUnsavedStep) {
      await insertLastStep(db, session, now);
    }
    await storeProgress(db, card.id, after);
    if (logId) {
      await db.run(
        'INSERT INTO review_log VALUES (?, ?, ?, ?, ?, ?, ?)',
        logId,
        card.id,
        action,
        now,
        localDate(now),
        before.status,
        after.status,
      );
    }
    const next = withStep(
      {...session, hasUnsavedStep: false},
      {
        action,
        wordId: card.id,
        before,
        after,
        logId,
      },
    );
    await insertLastStep(db, next, now);
    return withCurrentCard(db, next);
  });

export const saveUndo = session =>
  write(async db => {
    const {wordId, before, logId} = session.steps.at(-1);
    await storeProgress(db, wordId, before);
    await db.run(
      'DELETE FROM review_log WHERE word_id = ? AND id = ?',
      wordId,
      logId,
    );
    await db.run(
      'DELETE FROM session_step WHERE id = (SELECT max(id) FROM session_step WHERE session_id = ?)',
      session.id,
    );
    return withCurrentCard(db, withoutLastStep(session));
  });

/** Moves a practice round along, which stores nothing. */
export const loadCurrentCard = session =>
  read(db => withCurrentCard(db, session));
