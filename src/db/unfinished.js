// Finds today's saved sessions that still have cards, and brings them up to date.
import {localDate} from '../domain/days';
import {chosenScope} from '../domain/scopes';
import {catchUpStep, queueOf, withStep} from '../domain/session';
import {selectAllowance, selectCandidates} from './candidates';

const SELECT_OPEN_IDS = `
  SELECT json_group_array(last.session_id ORDER BY last.id DESC)
  FROM session JOIN session_step last
    ON last.id = (SELECT max(id) FROM session_step WHERE session_id = session.id)
  WHERE last.local_date = ?1 AND last.cards_left > 0
    AND (?2 IS NULL OR (scope_id = ?2 AND scope ->> 'level' IS ?3))`;

// A list may have been renamed since.
const SELECT_SESSION = `
  SELECT json_object('id', id, 'practice', NULL, 'words', json(words),
    'scope', json_set(scope, '$.title', coalesce((SELECT name FROM word_list WHERE id = scope_id), scope ->> 'title')),
    'steps', (SELECT json_group_array(json(step) ORDER BY id) FROM session_step WHERE session_id = ?1))
  FROM session WHERE id = ?1`;

const selectCaughtUp = async (db, id, now) => {
  const saved = await db.json(SELECT_SESSION, id);
  const words = await selectCandidates(
    db,
    chosenScope(saved.words.map(([wordId]) => wordId)),
  );
  const drop = catchUpStep(
    saved,
    new Map(words.map(word => [word.id, word])),
    await selectAllowance(db, now),
  );
  // The drop is stored with the next answer.
  return drop ? {...withStep(saved, drop), hasUnsavedStep: true} : saved;
};

/** The latest unfinished session, of `scope` if one is given, or null. */
export const selectUnfinished = async (db, now, scope) => {
  const ids = await db.json(
    SELECT_OPEN_IDS,
    localDate(now),
    scope?.id ?? null,
    scope?.level ?? null,
  );
  for (const id of ids) {
    const session = await selectCaughtUp(db, id, now);
    if (queueOf(session).length > 0) {
      return session;
    }
  }
  return null;
};
