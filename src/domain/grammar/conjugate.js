// The verb's own word in each tense, before pronouns and auxiliaries join it.
// Each is a cell, `{spellings, regular}`: the usual spelling first, and what the regular rule would give.
import {
  CONDITIONAL,
  FUTURE,
  IMPERFECT,
  regularFutureStem,
  regularGerund,
  regularImperfectStem,
  regularParticiple,
  regularPresent,
  regularSubjunctive,
  spell,
} from './endings.js';

const withVariant = (usual, variants) =>
  variants ? [...new Set([usual].concat(variants))] : [usual];

const present = (parts, person) => ({
  spellings: withVariant(
    parts.present[person],
    parts.exceptions.also?.[person],
  ),
  regular: regularPresent(parts, person),
});

const imperfect = (parts, person) => {
  const {imperfetto, imperfectStem, longStem} = parts.exceptions;
  const regularStem = regularImperfectStem(parts);
  const stem = imperfectStem ?? (longStem ? `${longStem}E` : regularStem);
  // noi and voi move the stress on to their ending.
  const marked = person === 3 || person === 4 ? stem.toLowerCase() : stem;
  return {
    spellings: [imperfetto?.[person] ?? marked + IMPERFECT[person]],
    regular: regularStem + IMPERFECT[person],
  };
};

const onFutureStem = endings => (parts, person) => {
  const regular = regularFutureStem(parts) + endings[person];
  return {
    spellings: parts.exceptions.future?.map(stem => stem + endings[person]) ?? [
      regular,
    ],
    regular,
  };
};

/** noi is as in the present and voi follows it. The rest take the stem of the present's loro: vengono, venga. */
const subjunctiveSpellings = (parts, person) => {
  const {present: forms, exceptions, vowel} = parts;
  if (person === 3 || person === 4) {
    return [person === 3 ? forms[3] : `${forms[3].slice(0, -2)}te`];
  }
  const plural = person === 5 ? 'no' : '';
  if (exceptions.subjunctive) {
    return exceptions.subjunctive.map(stem => `${stem}a${plural}`);
  }
  const stem = forms[5]?.slice(0, -3) ?? forms[2].slice(0, -1);
  return [spell(parts, stem, (vowel === 'a' ? 'i' : 'a') + plural)];
};

const subjunctive = (parts, person) => ({
  spellings: subjunctiveSpellings(parts, person),
  regular: regularSubjunctive(parts, person),
});

const imperative = (parts, person) => {
  if (person === 2) {
    return subjunctive(parts, person);
  }
  const cell = present(parts, person === 1 && parts.vowel === 'a' ? 2 : person);
  const own = parts.exceptions.imperative?.[{1: 'tu', 4: 'voi'}[person]];
  return own ? {...cell, spellings: own} : cell;
};

/** The one-word tenses, each a function of a verb's parts and a person from 0 (io) to 5 (loro). */
export const ONE_WORD = {
  presente: present,
  imperfetto: imperfect,
  futuro: onFutureStem(FUTURE),
  imperativo: imperative,
  condizionale: onFutureStem(CONDITIONAL),
  congiuntivo: subjunctive,
};

export const participleOf = parts => ({
  spellings: withVariant(parts.participle, parts.exceptions.also?.participle),
  regular: regularParticiple(parts),
});

export const gerundOf = parts => {
  const {gerund, longStem} = parts.exceptions;
  const regular = regularGerund(parts);
  return {
    spellings: [gerund ?? (longStem ? `${longStem}Endo` : regular)],
    regular,
  };
};

export const isIrregular = ({spellings, regular}) =>
  spellings[0].toLowerCase() !== regular.toLowerCase();
