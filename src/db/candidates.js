// What a session can be made from: the words of a scope, and today's allowance of new ones.
import {localDate} from '../domain/days';
import {remainingAllowance} from '../domain/planning';
import {selectInScope} from './words';

export const selectAllowance = async (db, now) => {
  const [limit, startedToday] = await db.json(
    `SELECT json_array(daily_new_limit,
       coalesce((SELECT new_words FROM daily_activity WHERE local_date = ?), 0))
     FROM settings`,
    localDate(now),
  );
  return remainingAllowance(limit, startedToday);
};

export const selectCandidates = async (db, scope) => {
  const rows = await selectInScope(
    db,
    "json_array(w.id, coalesce(p.revision, 0), p.due_at, w.level, w.topic_id IS 'verbs')",
    scope,
  );
  return rows.map(([id, revision, dueAt, level, isVerb]) => ({
    id,
    revision,
    dueAt,
    level,
    isVerb,
  }));
};
