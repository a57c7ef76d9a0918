// Who or what a verb is said of. A person has its `index` from 0 (io) to 5 (loro), the `label` that a card
// asks with, the `subjects` that may be typed before the form, and what is `said` before it.

const person = (index, slot, label = slot, subjects = [slot]) => ({
  index,
  slot,
  label,
  subjects,
  said: subjects[0],
});

const PEOPLE = [
  person(0, 'io'),
  person(1, 'tu'),
  person(2, 'lui', 'lui/lei', ['lui', 'lei']),
  person(3, 'noi'),
  person(4, 'voi'),
  person(5, 'loro'),
];

const USES = {
  reciprocal: PEOPLE.slice(3),
  things: [
    {...person(2, 'lui', 'one thing', []), said: 'questo'},
    {...person(5, 'loro', 'several things', []), said: 'questi'},
  ],
  impersonal: [{...person(2, 'lui', 'impersonal', []), isImpersonal: true}],
};

export const NEGATIVE_TU = person(1, 'tu-negative', 'tu, negative', ['tu']);
export const GERUND = person(2, 'gerund', 'gerund alone', []);

const COMMANDED = [
  PEOPLE[1],
  person(2, 'lui', 'Lei', ['lei']),
  PEOPLE[3],
  PEOPLE[4],
  NEGATIVE_TU,
];

/** A verb like piacere is taught as it is first met: happening to me. */
const toMe = (verb, {label, ...rest}) => ({
  ...rest,
  label:
    (rest.isImpersonal ? 'a me' : `a me · ${label}`) +
    (verb.negated ? ', negative' : ''),
  said: undefined,
  isDative: true,
  isNegated: verb.negated,
});

/** Every person that has a stored present, whether or not it is taught. */
export const storedPersonsOf = verb =>
  PEOPLE.filter(({index}) => verb.present[index]);

/** The persons in real use. With two auxiliaries they can differ: "ho servito", but "mi è servito". */
export const personsOf = (verb, auxiliary) => {
  const isSecondSense =
    verb.dative && verb.auxiliary === 'both' && auxiliary === 'avere';
  const use =
    auxiliary === 'essere' && verb.essereForThings && !verb.use
      ? 'things'
      : verb.use;
  if (!use || isSecondSense) {
    return storedPersonsOf(verb);
  }
  if (verb.dative) {
    return USES[use].map(each => toMe(verb, each));
  }
  // "ci vuole" and "si rompe" cannot be taken for a noun, and need no subject to be said.
  return verb.present[2]?.match(/[ ']/) && use === 'things'
    ? USES.things.map(each => ({...each, said: undefined}))
    : USES[use];
};

/** The persons of the imperative. Some verbs have none, and some only a "don't" or only a "do". */
export const commandedPersonsOf = verb => {
  if (verb.imperative === 'negative') {
    return [NEGATIVE_TU];
  }
  const used = verb.imperative === false ? [] : personsOf(verb);
  return COMMANDED.filter(
    each =>
      used.includes(PEOPLE[each.index]) &&
      (each !== NEGATIVE_TU || verb.imperative !== 'affirmative'),
  );
};
