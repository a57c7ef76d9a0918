import {isIrregular} from './conjugate.js';
import {UNTAUGHT} from './exceptions.js';
import {partsOf} from './parts.js';
import {phrasesOf} from './phrases.js';
import {marksOf} from './stress.js';

const displayed = marked => ({
  form: marked.toLowerCase(),
  stress: marksOf(marked),
});

/** "sono andato/a", "mi sono reso/a conto". */
const shownOf = ({spellings: [usual], feminineEnding}, {tail}) =>
  feminineEnding
    ? `${usual.slice(0, usual.length - tail.length)}/${feminineEnding}${tail}`
    : usual;

/** The form again with each second spelling of the verb's own word that is taught: vai beside va'. */
const variantsOf = (phrase, parts) => {
  const [usual, ...others] = phrase.cell.spellings;
  // A participle that agrees keeps the ending it has: "persi/e", "perduti/e".
  const kept = word => (phrase.feminineEnding ? word.slice(0, -1) : word);
  const shown = shownOf(phrase, parts);
  return shown.includes(kept(usual))
    ? others
        .filter(other => !UNTAUGHT.test(other))
        .map(other => displayed(shown.replace(kept(usual), kept(other))))
    : [];
};

const subjectsOf = ({subjects}, tense) =>
  tense === 'congiuntivo'
    ? [...subjects.map(subject => `che ${subject}`), ...subjects, 'che']
    : subjects;

const spokenOf = ({person: {said}, spellings: [usual]}, tense) => {
  const form = usual.toLowerCase();
  if (tense === 'imperativo') {
    return `${said}, ${form}!`;
  }
  return [tense === 'congiuntivo' && 'che', said, form]
    .filter(Boolean)
    .join(' ');
};

/** The same person with any auxiliary. "mi è servito" and "ha servito" are not one person. */
const alike = (groups, {person}) =>
  groups
    .flatMap(group => group.phrases)
    .filter(
      other =>
        other.person.slot === person.slot &&
        other.person.isDative === person.isDative,
    );

/** A tense of a verb as `[{auxiliary, rows}]`. docs/grammar.md describes the rows. */
export const tablesOf = (verb, tense) => {
  const parts = partsOf(verb);
  const groups = phrasesOf(parts, tense);
  const rowOf = phrase => {
    const spellings = [phrase, ...alike(groups, phrase)].flatMap(
      each => each.spellings,
    );
    return {
      slot: phrase.person.slot,
      label: phrase.person.label,
      ...displayed(shownOf(phrase, parts)),
      variants: variantsOf(phrase, parts),
      accepted: [...new Set(spellings.map(text => text.toLowerCase()))],
      subjects: subjectsOf(phrase.person, tense),
      irregular: isIrregular(phrase.cell),
      spoken: spokenOf(phrase, tense),
    };
  };
  return groups.map(({phrases, ...table}) => ({
    ...table,
    rows: phrases.map(rowOf),
  }));
};

/** The one line of the passato prossimo that a meaning card shows, or null where that tense is not in use. */
export const briefPerfectOf = verb => {
  const row = tablesOf(verb, 'passato-prossimo')[0]?.rows[0];
  return row ? {form: row.form, stress: row.stress} : null;
};
