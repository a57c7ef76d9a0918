const PERSONS = ['io', 'tu', 'lui/lei', 'noi', 'voi', 'loro'];

const REGULAR_ENDINGS = {
  a: [['o', 'i', 'a', 'iamo', 'ate', 'ano']],
  e: [['o', 'i', 'e', 'iamo', 'ete', 'ono']],
  i: [
    ['o', 'i', 'e', 'iamo', 'ite', 'ono'],
    ['isco', 'isci', 'isce', 'iamo', 'ite', 'iscono'],
  ],
};

const AUXILIARIES = {
  avere: ['ho', 'hai', 'ha', 'abbiamo', 'avete', 'hanno'],
  essere: ['sono', 'sei', 'è', 'siamo', 'siete', 'sono'],
};

/** "me ne vado" as the pronouns "me ne" and the verb "vado"; "c'è" as "ci" and "è". */
const splitPronouns = form => {
  const words = form.replace("c'", 'ci ').replace("l'", 'la ').split(' ');
  return {pronouns: words.slice(0, -1), bare: words.at(-1)};
};

// Keeping the stem's sound (cerchi) and merging two i's (mangi) is spelling, not irregularity.
const spellingsOf = (stem, vowel, ending) => [
  stem + ending,
  (stem + ending).replace('ii', 'i'),
  vowel === 'a' && `${stem}h${ending}`,
];

const isRegular = (term, form, person) => {
  const [, stem, vowel] =
    term.match(/^(.*)([aei])r(?:e|si|ci|la|ne|sene|sela|cela)$/) ?? [];
  return (REGULAR_ENDINGS[vowel] ?? []).some(endings =>
    spellingsOf(stem, vowel, endings[person]).includes(
      splitPronouns(form).bare,
    ),
  );
};

const THINGS = [null, null, 'it', null, null, 'they'];

/** The persons that a verb is used in. One with no io has things as its subject, not "lui". */
const personsOf = (present, onlyThings) =>
  (onlyThings || !present[0] ? THINGS : PERSONS).flatMap((label, person) =>
    label && present[person] ? [{person, label, form: present[person]}] : [],
  );

/** Rows of {label, form, irregular}. */
export const presentOf = verb =>
  personsOf(verb.present).map(({person, label, form}) => ({
    label,
    form,
    irregular: !isRegular(verb.term, form, person),
  }));

const agreeingParticiple = (verb, auxiliary, pronouns, person) => {
  const stem = verb.participle.slice(0, -1);
  if (pronouns.includes('la')) {
    return `${stem}a`;
  }
  const hasNoSubject = !verb.present[5];
  if (auxiliary === 'avere' || hasNoSubject) {
    return verb.participle;
  }
  return person < 3 ? `${stem}o/a` : `${stem}i/e`;
};

const elide = phrase =>
  phrase.replace(/\bla (?=[ahè])/, "l'").replace(/\b(c)i è|\b(n)e è/, "$1$2'è");

/** The passato prossimo as rows of {label, form}, one list for each auxiliary that the verb takes. */
export const perfectsOf = verb => {
  if (verb.compound === false) {
    return [];
  }
  const auxiliaries =
    verb.auxiliary === 'both' ? ['avere', 'essere'] : [verb.auxiliary];
  return auxiliaries.map(auxiliary => ({
    auxiliary,
    rows: personsOf(
      verb.present,
      auxiliary === 'essere' && verb.essereForThings,
    ).map(({person, label, form}) => {
      const {pronouns} = splitPronouns(form);
      const words = [
        ...pronouns,
        AUXILIARIES[auxiliary][person],
        agreeingParticiple(verb, auxiliary, pronouns, person),
      ];
      return {label, form: elide(words.join(' '))};
    }),
  }));
};

/** A form as it is said: "sono andato/a" is read "sono andato". */
export const spokenForm = form => form.replace(/\/[ae]$/, '');
