// Judges a typed verb form.
import {tablesOf} from '../grammar';
import {TENSES} from '../grammar/tenses';
import {describeAccent, findSpelt, findUnaccented, tidy} from './spelling';

const PRONOUN = /^(?:[mtscv][ie]|l[aoie]|gli|ne|[clnmtsv]')$/;
const ATTACHED = /^(.+?)[tc]??([tcv](?:i|ene|ela))$/;
const AVERE = /^(?:ho|hai|ha|abbiamo|hanno|ave\p{L}+)$/u;
const ESSERE = /^(?:sono|sei|[eè]'?|siamo|siete|er[oia]\p{L}*)$/u;

const wordsIn = text =>
  tidy(text)
    .replace(/'(?=.)/g, "' ")
    .split(' ');

const auxiliaryIn = text => {
  const words = wordsIn(text).slice(0, -1);
  return (
    (words.some(word => AVERE.test(word)) && 'avere') ||
    (words.some(word => ESSERE.test(word)) && 'essere')
  );
};

const withoutPronouns = text =>
  wordsIn(text)
    .filter(word => !PRONOUN.test(word))
    .join(' ');

const withoutEnding = text => tidy(text).replace(/[oaie]$/, '');

/** `typed` as {subject, form}, where it starts with one that fits the row. */
const splitSubject = (typed, {subjects}) => {
  const text = tidy(typed);
  const subject = subjects
    .map(tidy)
    .filter(each => text.startsWith(`${each} `))
    .sort((a, b) => b.length - a.length)[0];
  return {subject, form: subject ? text.slice(subject.length + 1) : text};
};

/** `lui` rules out "è andata", and `lei` "è andato". */
const acceptedAfter = (subject = '', {form, accepted}) => {
  const ending = {lui: 'a', lei: 'o'}[subject.split(' ').at(-1)];
  const ruledOut = form.replace(/o\/a/, ending);
  return [
    ...accepted.filter(
      each => !(ending && form !== ruledOut && each === ruledOut),
    ),
    form,
  ];
};

const describeOtherForm = (form, {word, question}) => {
  const asked = TENSES.filter(({name}) => name === question.tense);
  for (const {name, title} of new Set([...asked, ...TENSES])) {
    const row = tablesOf(word, name)
      .flatMap(({rows}) => rows)
      .find(({accepted}) => findSpelt(accepted, form));
    if (row) {
      return name === question.tense
        ? `that is the form for ${row.label}`
        : `that is the ${title.toLowerCase()}`;
    }
  }
  return null;
};

const describeAuxiliary = (form, answers) => {
  const wanted = auxiliaryIn(answers[0]);
  const typed = auxiliaryIn(form);
  return wanted && typed && typed !== wanted
    ? `the auxiliary is ${wanted}`
    : null;
};

/** The pronouns of `answer`, where `form` is its verb with others or none. Otherwise undefined. */
const pronounsLacking = (form, answer) => {
  const bare = withoutPronouns(form);
  if (findSpelt([withoutPronouns(answer)], bare)) {
    return wordsIn(answer).filter(word => PRONOUN.test(word));
  }
  const [, verb, attached] = tidy(answer).match(ATTACHED) ?? [];
  return verb && findUnaccented([verb], bare) ? [attached] : undefined;
};

const describePronoun = (form, answers) => {
  const pronouns = answers
    .map(answer => pronounsLacking(form, answer))
    .find(Boolean);
  if (!pronouns) {
    return null;
  }
  return pronouns.length > 0
    ? `it needs the pronoun ${pronouns.join(' ')}`
    : 'it takes no pronoun';
};

export const judgeForm = (typed, card) => {
  const {rows, slot} = card.question;
  const row = rows.find(each => each.slot === slot);
  const {subject, form} = splitSubject(typed, row);
  const answers = acceptedAfter(subject, row);
  if (findSpelt(answers, form)) {
    return {grade: 'right'};
  }
  const unaccented = findUnaccented(answers, form);
  if (unaccented) {
    return {
      grade: 'almost',
      note: describeAccent(unaccented, form),
      nearest: unaccented,
    };
  }
  const agreeing = answers.find(
    answer =>
      auxiliaryIn(answer) && withoutEnding(answer) === withoutEnding(form),
  );
  if (agreeing) {
    return {
      grade: 'almost',
      note: 'mind the agreement of the participle',
      nearest: agreeing,
    };
  }
  return {
    grade: 'wrong',
    note:
      describeOtherForm(form, card) ??
      describeAuxiliary(form, answers) ??
      describePronoun(form, answers),
    nearest: answers[0],
  };
};
