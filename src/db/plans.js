// A plan is a session that has not begun, with its first card. Planning writes nothing.
import {randomUUID} from 'expo-crypto';
import {localDate} from '../domain/days';
import {planPractice, planStudy, remainingAllowance} from '../domain/planning';
import {read} from './connection';
import {selectCard, selectInScope} from './words';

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

const withFirstCard = async (db, scope, words, practice) => ({
  session: {
    id: randomUUID(),
    scope,
    words: words.map(({id, revision}) => [id, revision]),
    steps: [],
    practice,
  },
  card: await selectCard(db, words[0]?.id),
});

const practiceOf = (db, scope, candidates) => {
  const words = planPractice(candidates, Math.random);
  return withFirstCard(db, scope, words, {
    hasVerbs: words.some(word => word.isVerb),
    firstPick: Math.floor(Math.random() * 6),
  });
};

export const loadPracticePlan = scope =>
  read(async db => practiceOf(db, scope, await selectCandidates(db, scope)));

/** The scope's study session or, with nothing due and no new word allowed, a practice round. */
export const loadPlan = (scope, now) =>
  read(async db => {
    const candidates = await selectCandidates(db, {...scope, now});
    const allowance = await selectAllowance(db, now);
    const {words, ...outlook} = planStudy(candidates, allowance, now);
    const plan =
      words.length > 0
        ? await withFirstCard(db, scope, words, null)
        : await practiceOf(db, scope, candidates);
    return {...plan, ...outlook, staleAt: outlook.nextDueAt};
  });
