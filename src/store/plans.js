// A plan is a `session` ready to show, with the `word` of its current card. Planning writes nothing.
import {randomUUID} from 'expo-crypto';
import {topicById} from '../content';
import DECKS from '../content/decks.json';
import {loadCandidates, loadPracticeCandidates} from '../db/candidates';
import {loadWord} from '../db/progress';
import {loadWords} from '../db/words';
import {drilledTenses} from '../domain/cards/questions';
import {describeRest} from '../domain/descriptions';
import {planPractice, planStudy} from '../domain/planning';
import {DRILL_SCOPE, named, scopeById, topicScope} from '../domain/scopes';
import {sessionOf, toppedUp} from '../domain/session';
import {isVerb} from '../domain/words';
import {useSettingsStore} from './settingsStore';
import {loadUnfinished} from './unfinished';

export const withWord = async (plan, now) => {
  const [card] = plan.session.queue;
  return {...plan, word: card ? await loadWord(card[0], now) : null};
};

const newSession = plan => sessionOf({id: randomUUID(), ...plan});

/** A round in which the cards are as given. One with no kind is asked in the chosen direction. */
export const planRound = (scope, cards, now, lap) =>
  withWord({session: newSession({scope, cards, practice: {...lap}})}, now);

/** The next round of practice in a scope. The same `seed` gives the same round. */
export const loadPracticePlan = async (scope, now, seed = randomUUID()) => {
  const {words, listName} = await loadPracticeCandidates(scope);
  const {round, ...lap} = planPractice(words, seed);
  const kind = scope.kind === 'deck' ? scope.cardKind : null;
  return planRound(
    named(scope, listName),
    round.map(({id}) => [id, kind]),
    now,
    {...lap, hasVerbs: words.some(isVerb), drill: scope.drill},
  );
};

/**
 * A scope's unfinished session, or else a new one, or else, with nothing due and no new card
 * allowed, a practice round with the `rest` that explains it.
 */
export const loadPlan = async (scope, now) => {
  const [unfinished, candidates] = await Promise.all([
    loadUnfinished(scope, now),
    loadCandidates(scope, now),
  ]);
  const fresh = planStudy(candidates, now);
  const {cards, dueCount, newCount, hasUnseen} = fresh;
  const {nextDueAt, listName, earlierRatings} = candidates;
  if (unfinished) {
    // A review also takes in what has fallen due since, so that it holds all that Home counts.
    const session =
      scope.kind === 'due' ? toppedUp(unfinished, fresh) : unfinished;
    return withWord({session, staleAt: nextDueAt}, now);
  }
  if (cards.length > 0 || scope.kind === 'due') {
    const session = newSession({
      scope: named(scope, listName),
      cards,
      earlierRatings,
    });
    return withWord({session, dueCount, newCount, staleAt: nextDueAt}, now);
  }
  return {
    ...(await loadPracticePlan(scope, now, String(nextDueAt))),
    rest: {
      reason: describeRest({scope, hasUnseen, nextDueAt}, now),
      isAtLimit: hasUnseen,
    },
    staleAt: nextDueAt,
  };
};

const loaders = new Map();

/** The query for a scope's plan. A screen that runs it ahead shares its result with the next. */
export const planQueryOf = scope => {
  if (!loaders.has(scope.id)) {
    loaders.set(scope.id, now => loadPlan(scope, now));
  }
  return loaders.get(scope.id);
};

const loadDrillScope = async () => {
  const {drill} = useSettingsStore.getState();
  const verbs = await loadWords(topicScope(topicById('verbs')));
  const wordIds = verbs
    .filter(verb => !drill.metOnly || verb.status !== 'new')
    .filter(verb => drilledTenses(verb, drill).length > 0)
    .map(verb => verb.id);
  return {...DRILL_SCOPE, wordIds, drill};
};

/** The plan that the Study route's parameters name. */
export const loadRoutePlan = async ({scopeId, practice}, now) => {
  const scope =
    scopeId === DRILL_SCOPE.id
      ? await loadDrillScope()
      : {...scopeById(scopeId), wordIds: DECKS[scopeId]};
  return practice ? loadPracticePlan(scope, now) : loadPlan(scope, now);
};
