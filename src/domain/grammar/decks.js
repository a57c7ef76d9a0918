import {tablesOf} from './tables.js';

// Regular verbs for every pattern: -are, -ere, -ire, -isc-, reflexive, -care, -gare and the kinds of -iare.
const MODELS = [
  'parlare',
  'credere',
  'dormire',
  'capire',
  'alzarsi',
  'mangiare',
  'cercare',
  'pagare',
  'studiare',
  'ripetere',
  'divertirsi',
  'pulire',
  'lasciare',
  'inviare',
];

const needsLearning = tables =>
  tables.some(
    ({auxiliary, rows}) =>
      auxiliary === 'essere' || rows.some(row => row.irregular),
  );

/** The verbs that a tense schedules, in order: the models in turn with those that are irregular in it or take essere. */
export const deckOf = (tense, verbs) => {
  const models = MODELS.flatMap(
    term => verbs.find(verb => verb.term === term) ?? [],
  );
  const others = verbs.filter(
    verb => !models.includes(verb) && needsLearning(tablesOf(verb, tense)),
  );
  return [
    ...models.flatMap((model, at) => [model, ...others.slice(at, at + 1)]),
    ...others.slice(models.length),
  ];
};
