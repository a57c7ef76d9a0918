// Whole forms: the verb's own word with its pronouns, its auxiliary and the rest of its phrase.
import {ONE_WORD, gerundOf, participleOf} from './conjugate.js';
import {GERUND, NEGATIVE_TU, commandedPersonsOf, personsOf} from './persons.js';
import {after, before, pronounsOf} from './pronouns.js';

const AUXILIARIES = {
  'passato-prossimo': {
    avere: ['ho', 'hai', 'ha', 'abbiamo', 'avete', 'hanno'],
    essere: ['sono', 'sei', 'è', 'siamo', 'siete', 'sono'],
  },
  trapassato: {
    avere: ['avevo', 'avevi', 'aveva', 'avevamo', 'avevate', 'avEvano'],
    essere: ['ero', 'eri', 'era', 'eravamo', 'eravate', 'Erano'],
  },
};

const STARE = ['sto', 'stai', 'sta', 'stiamo', 'state', 'stanno'];

const pronounsFor = (parts, person) =>
  person.isDative ? 'mi' : pronounsOf(parts, person.index);

/** Each of `verbs` behind the person's pronouns. */
const behindPronouns = (parts, person, verbs) => {
  const pronouns = pronounsFor(parts, person);
  return pronouns
    ? [].concat(...verbs.map(verb => before(parts, pronouns, verb)))
    : verbs;
};

/**
 * A form, whose `spellings` are every right way to write it, the one shown first. `cell` is the verb's own word,
 * and `bare` the form without pronouns, since "a me piace" is as right as "mi piace".
 */
const phrase = (parts, person, cell, verbs, bare = []) => {
  const negation =
    person.isNegated || person === NEGATIVE_TU ? 'non ' : parts.negation;
  const spellings =
    negation || parts.tail
      ? verbs.map(verb => negation + verb + parts.tail)
      : verbs;
  return {
    person,
    cell,
    spellings: person.isDative
      ? [
          ...spellings,
          ...bare.map(verb => `a me ${negation}${verb}${parts.tail}`),
        ]
      : spellings,
  };
};

const finite = (parts, person, cell, verbs) =>
  phrase(parts, person, cell, behindPronouns(parts, person, verbs), verbs);

const simple = (parts, tense) =>
  personsOf(parts.verb).map(person => {
    const cell = ONE_WORD[tense](parts, person.index);
    return finite(parts, person, cell, cell.spellings);
  });

const participleEndings = (parts, person, auxiliary) => {
  // In "è valsa la pena" the noun of the phrase is its subject.
  if (
    parts.pronouns.endsWith('la') ||
    (person.isImpersonal && parts.tail.startsWith(' la '))
  ) {
    return ['a'];
  }
  if (auxiliary === 'avere' || person.isImpersonal) {
    return ['o'];
  }
  return person.index < 3 ? ['o', 'a'] : ['i', 'e'];
};

const compound = (parts, tense, auxiliary) => {
  const cell = participleOf(parts);
  return personsOf(parts.verb, auxiliary).map(person => {
    const helper = AUXILIARIES[tense][auxiliary][person.index];
    const endings = participleEndings(parts, person, auxiliary);
    const verbs = [];
    for (const participle of cell.spellings) {
      for (const ending of endings) {
        verbs.push(`${helper} ${participle.slice(0, -1)}${ending}`);
      }
    }
    const whole = finite(parts, person, cell, verbs);
    whole.feminineEnding = endings[1];
    return whole;
  });
};

const command = (parts, person) => {
  const pronouns = pronounsFor(parts, person);
  if (person === NEGATIVE_TU) {
    const {infinitive} = parts;
    const cell = {spellings: [infinitive], regular: infinitive};
    // "non alzarti" beside "non ti alzare", and "non aver paura" beside "non avere paura".
    const clipped = infinitive.replace(/r+e$/, 'r');
    return phrase(parts, person, cell, [
      ...before(parts, pronouns, infinitive),
      ...(pronouns ? [after(clipped, pronouns)] : []),
      ...(parts.tail ? before(parts, pronouns, clipped) : []),
    ]);
  }
  const cell = ONE_WORD.imperativo(parts, person.index);
  if (person.index === 2 || !pronouns) {
    return finite(parts, person, cell, cell.spellings);
  }
  return phrase(parts, person, cell, [after(cell.spellings[0], pronouns)]);
};

/** The gerund as a dictionary gives it: "alzAndosi". */
export const loneGerundOf = parts => {
  const cell = gerundOf(parts);
  return phrase(parts, GERUND, cell, [
    after(cell.spellings[0], pronounsFor(parts, GERUND)),
  ]);
};

/** Nobody says "sto sapendo", so a verb of state has its gerund alone, and an impersonal one not even that. */
const progressive = parts => {
  const {verb} = parts;
  if (verb.progressive === false) {
    return verb.use === 'impersonal' || verb.compound === false
      ? []
      : [loneGerundOf(parts)];
  }
  const cell = gerundOf(parts);
  return personsOf(verb).map(person => {
    const plain = `${STARE[person.index]} ${cell.spellings[0]}`;
    const pronouns = pronounsFor(parts, person);
    const verbs = pronouns
      ? [`${pronouns} ${plain}`, after(plain, pronouns)]
      : [plain];
    return phrase(parts, person, cell, verbs, [plain]);
  });
};

const auxiliariesOf = ({
  auxiliary,
  compound: hasCompound,
  dative,
  essereFirst,
}) => {
  if (hasCompound === false) {
    return [];
  }
  if (auxiliary !== 'both') {
    return [auxiliary];
  }
  return dative || essereFirst ? ['essere', 'avere'] : ['avere', 'essere'];
};

/** A tense as `[{auxiliary, phrases}]`: none where it is not in use, two with both auxiliaries. */
export const phrasesOf = (parts, tense) => {
  if (AUXILIARIES[tense]) {
    return auxiliariesOf(parts.verb).map(auxiliary => ({
      auxiliary,
      phrases: compound(parts, tense, auxiliary),
    }));
  }
  const build = {
    imperativo: () =>
      commandedPersonsOf(parts.verb).map(person => command(parts, person)),
    gerundio: () => progressive(parts),
  }[tense];
  const phrases = build ? build() : simple(parts, tense);
  return phrases.length ? [{phrases}] : [];
};
