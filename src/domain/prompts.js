import {presentOf} from './conjugation';
import {frontOf} from './words';

/**
 * What a card asks and answers: {question, answer, hint, italian}, where each side is
 * {text, lang} and `italian` is the text to speak. `mode` is 'forward', 'reverse' or 'forms',
 * and any whole number `pick` chooses the form. A word with no forms is asked in reverse.
 */
export const promptFor = (word, mode = 'forward', pick = 0) => {
  const italian = {text: frontOf(word), lang: 'it'};
  const meaning = {text: word.translation};
  if (mode === 'forward') {
    return {
      question: italian,
      answer: meaning,
      hint: word.hint,
      italian: italian.text,
    };
  }
  if (mode === 'forms' && word.present) {
    const rows = presentOf(word);
    const {label, form} = rows[pick % rows.length];
    return {
      question: {text: `${label} · ${word.term}`, lang: 'it'},
      answer: {text: form, lang: 'it'},
      hint: word.translation,
      italian: form,
    };
  }
  return {
    question: meaning,
    answer: italian,
    hint: word.pos,
    italian: italian.text,
  };
};

/** The Italian that may be said now. Where it is the answer, it waits for the flip. */
export const speakableText = (prompt, flipped) =>
  flipped || prompt.question.text === prompt.italian ? prompt.italian : null;
