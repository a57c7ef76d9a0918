// The regular rule. A form is irregular just when this file fails to give it.

const PRESENT = {
  a: ['o', 'i', 'a', 'iAmo', 'Ate', 'ano'],
  e: ['o', 'i', 'e', 'iAmo', 'Ete', 'ono'],
  i: ['o', 'i', 'e', 'iAmo', 'Ite', 'ono'],
  isc: ['isco', 'isci', 'isce', 'iAmo', 'Ite', 'iscono'],
};

const SUBJUNCTIVE = {
  a: ['i', 'i', 'i', 'iAmo', 'iAte', 'ino'],
  e: ['a', 'a', 'a', 'iAmo', 'iAte', 'ano'],
  i: ['a', 'a', 'a', 'iAmo', 'iAte', 'ano'],
  isc: ['isca', 'isca', 'isca', 'iAmo', 'iAte', 'iscano'],
};

export const IMPERFECT = ['vo', 'vi', 'va', 'vamo', 'vate', 'vano'];
export const FUTURE = ['ò', 'Ai', 'à', 'emo', 'ete', 'anno'];
export const CONDITIONAL = ['Ei', 'esti', 'ebbe', 'emmo', 'este', 'Ebbero'];

/** Stem and ending, with the spelling that keeps the stem's sound: cerchi, mangi, mangerò, invii. */
export const spell = ({vowel, keepsI}, stem, ending) => {
  const [last, first] = [stem.at(-1), ending[0]];
  if (first !== 'i' && first !== 'e') {
    return stem + ending;
  }
  if (vowel === 'a' && (last === 'c' || last === 'g')) {
    return `${stem}h${ending}`;
  }
  const losesI =
    last === 'i' &&
    (first === 'i'
      ? !keepsI || ending[1] === 'A'
      : !keepsI && vowel === 'a' && /[cg]i$/.test(stem));
  return (losesI ? stem.slice(0, -1) : stem) + ending;
};

const patternOf = ({vowel, present}) =>
  vowel === 'i' && present[2]?.endsWith('Isce') ? 'isc' : vowel;

// A contracted infinitive (fare, dire, porre) hides its stem, so the rule has nothing to work on.
const byPattern = (endings, parts, person) =>
  parts.exceptions.longStem
    ? ''
    : spell(parts, parts.stem, endings[patternOf(parts)][person]);

export const regularPresent = (parts, person) =>
  byPattern(PRESENT, parts, person);

export const regularSubjunctive = (parts, person) =>
  byPattern(SUBJUNCTIVE, parts, person);

export const regularImperfectStem = ({stem, vowel}) =>
  stem + vowel.toUpperCase();

export const regularFutureStem = parts =>
  spell(parts, parts.stem, parts.vowel === 'i' ? 'ir' : 'er');

export const regularParticiple = ({stem, vowel}) =>
  `${stem}${vowel === 'e' ? 'u' : vowel}to`;

export const regularGerund = ({stem, vowel, exceptions}) =>
  exceptions.longStem ? '' : stem + (vowel === 'a' ? 'Ando' : 'Endo');
