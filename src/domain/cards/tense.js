import {shuffled} from '../shuffle';
import {isVerb} from '../words';
import {italianOf} from './sides';

/** The missed person again, or else each in turn, with a turn more for the irregular ones. */
const rowToAsk = (rows, seed, {slot, count}) => {
  const all = shuffled(rows, seed);
  const cycle = [...all.filter(row => row.irregular), ...all];
  return rows.find(row => row.slot === slot) ?? cycle[count % cycle.length];
};

/** `andare`, noi, futuro, for `andremo`. */
export const tenseKind = ({name, title, level}) => ({
  name,
  title,
  isTense: true,
  allowance: 'tenses',
  newPerSession: 10,
  comesLast: true,
  appliesTo: (word, grammar) =>
    isVerb(word) && grammar.tablesOf(word, name).length > 0,
  ask: (word, grammar, turn) => {
    const [{rows}] = grammar.tablesOf(word, name);
    const row = rowToAsk(rows, word.id + name, turn);
    return {
      label: title,
      level,
      prompt: italianOf(word, grammar),
      person: row.label,
      hint: word.translation,
      answer: {text: row.form, lang: 'it', stress: row.stress},
      spokenFirst: word.term,
      spoken: row.spoken,
      typed: 'form',
      tense: name,
      rows,
      slot: row.slot,
    };
  },
});
