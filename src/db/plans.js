// A plan is {session, card}: a session ready to show, with its current card. Planning writes nothing.
import {randomUUID} from 'expo-crypto';
import {describeRest} from '../domain/descriptions';
import {planPractice, planStudy} from '../domain/planning';
import {selectAllowance, selectCandidates} from './candidates';
import {read} from './connection';
import {withCurrentCard} from './sessions';
import {selectUnfinished} from './unfinished';

const newSession = (scope, words, practice) => ({
  id: randomUUID(),
  scope,
  words: words.map(({id, revision}) => [id, revision]),
  steps: [],
  practice,
});

const newPractice = (scope, candidates, reason) => {
  const words = planPractice(candidates, Math.random);
  return newSession(scope, words, {
    reason,
    hasVerbs: words.some(word => word.isVerb),
    firstPick: Math.floor(Math.random() * 6),
  });
};

export const loadPracticePlan = scope =>
  read(async db =>
    withCurrentCard(db, newPractice(scope, await selectCandidates(db, scope))),
  );

export const loadUnfinishedPlan = now =>
  read(async db => {
    const session = await selectUnfinished(db, now);
    return session ? withCurrentCard(db, session) : {};
  });

/**
 * A topic's or list's unfinished session, or else a new one for the scope, or else,
 * with nothing due and no new word allowed, a practice round.
 */
export const loadPlan = (scope, now) =>
  read(async db => {
    const unfinished =
      scope.kind !== 'due' && (await selectUnfinished(db, now, scope));
    if (unfinished) {
      return withCurrentCard(db, unfinished);
    }
    const candidates = await selectCandidates(db, {...scope, now});
    const plan = planStudy(candidates, await selectAllowance(db, now), now);
    const {words, dueCount, newCount, nextDueAt} = plan;
    const session =
      words.length > 0
        ? newSession(scope, words, null)
        : newPractice(scope, candidates, describeRest(plan, now));
    return {
      ...(await withCurrentCard(db, session)),
      dueCount,
      newCount,
      staleAt: nextDueAt,
    };
  });
