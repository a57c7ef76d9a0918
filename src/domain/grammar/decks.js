import {tablesOf} from './tables.js';

// Regular verbs for every pattern: -are, -ere, -ire, -isc-, reflexive, -care, -gare and the kinds of -iare.
const MODELS = [
  'parlare',
  'ripetere',
  'dormire',
  'capire',
  'alzarsi',
  'mangiare',
  'cercare',
  'pagare',
  'studiare',
  'vendere',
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

/** "fare colazione" has nothing to teach that fare does not. */
const repeatsItsVerb = ({term}, terms) => {
  const [head, ...rest] = term.split(' ');
  return rest.length > 0 && (terms.has(head) || terms.has(`${head}e`));
};

/** The verbs that a tense schedules, in order: the models in turn with those that are irregular in it or take essere. */
export const deckOf = (tense, verbs) => {
  const models = MODELS.flatMap(
    term => verbs.find(verb => verb.term === term) ?? [],
  ).filter(verb => tablesOf(verb, tense).length > 0);
  const terms = new Set(verbs.map(verb => verb.term));
  const others = verbs.filter(
    verb =>
      !models.includes(verb) &&
      !repeatsItsVerb(verb, terms) &&
      needsLearning(tablesOf(verb, tense)),
  );
  return [
    ...models.flatMap((model, at) => [model, ...others.slice(at, at + 1)]),
    ...others.slice(models.length),
  ];
};
