import diff from 'fast-diff';
import {cleanText} from '../text';
import {judgeForm} from './formAnswers';
import {judgeWord} from './wordAnswers';

const JUDGES = {word: judgeWord, form: judgeForm};

const GRADES = {
  right: {title: 'Right', rating: 'good'},
  almost: {title: 'Almost', rating: 'hard'},
  wrong: {title: 'Not quite', rating: 'again'},
};

// So many wrong letters can be a slip even in the shortest word.
const SLIP = 2;

const comparable = text => text.toLowerCase().replace(/[’‘]/g, "'");

/** The indexes of the letters that differ, in `typed` and in `answer`. None where most of both do. */
const differences = (typed, answer) => {
  const marks = {typed: [], answer: []};
  const at = {typed: 0, answer: 0};
  const parts = diff(comparable(typed), comparable(answer), undefined, true);
  parts.forEach(([change, text], part) => {
    const side = change === diff.DELETE ? 'typed' : 'answer';
    if (change === diff.EQUAL) {
      at.typed += text.length;
    } else if (/[\p{L}']/u.test(text)) {
      marks[side].push(...Array.from(text, (_, index) => at[side] + index));
      // Where letters were left out of a word, the one before the gap is marked.
      const isGap = side === 'answer' && parts[part - 1]?.[0] === diff.EQUAL;
      marks.typed.push(...(isGap ? [at.typed - 1] : []));
    }
    at[side] += text.length;
  });
  const isUnlike =
    marks.answer.length > Math.max(SLIP, answer.length / 2) &&
    marks.typed.length > Math.max(SLIP, typed.length / 2);
  return isUnlike ? {typed: [], answer: []} : marks;
};

/**
 * What to say of `text`, typed for a card: {message, grade, rating, typed, marks}. `grade` is the
 * rating that it is worth, and `rating` the nearest of those that the card offers, short of a pass.
 * `marks` has the differing letters of `typed` and of the card's `answer`.
 * Null where nothing was typed.
 */
export const verdictOf = (text, card) => {
  const typed = cleanText(text);
  if (!typed) {
    return null;
  }
  const shown = card.question.answer.text;
  const {
    grade,
    note,
    nearest = shown,
  } = JUDGES[card.question.typed](typed, card);
  const {title, rating} = GRADES[grade];
  const isRight = grade === 'right';
  const marks = differences(typed, isRight ? typed : nearest);
  // The answer's letters are marked only where it starts with the spelling that was compared.
  const isShown = comparable(shown).startsWith(comparable(nearest));
  return {
    message: note ? `${title}${isRight ? '.' : ':'} ${note}` : title,
    grade: rating,
    rating: card.ratings.some(each => each.rating === rating)
      ? rating
      : 'again',
    typed,
    marks: {...marks, answer: isShown ? marks.answer : []},
  };
};
