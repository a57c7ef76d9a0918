// Judges the Italian typed for a word's English.
import {splitArticle, withFeminineArticle} from '../grammar';
import {frontOf} from '../words';
import {describeAccent, findSpelt, findUnaccented, tidy} from './spelling';

const PARTITIVE = /^(dei|degli|delle) /;

const INDEFINITE = {
  il: ['un'],
  lo: ['uno'],
  la: ['una'],
  i: ['dei'],
  gli: ['degli'],
  le: ['delle'],
  "l'": {m: ['un'], f: ["un'"], unknown: ['un', "un'"]},
};

// Where the English names a man, the feminine is another word.
const MALE = /\b(boyfriend|(grand)?father|brother|god|widower)\b/;

/** Typed text as {article, term}. The article is empty where none leads. */
const articleAndTerm = text => {
  const phrase = tidy(text);
  const term = splitArticle(phrase)?.text ?? phrase.replace(PARTITIVE, '');
  return {article: phrase.slice(0, -term.length).trim(), term};
};

/** A noun as it may be typed: with its own article, or with the matching indefinite one. */
const withEitherArticle = (text, gender = 'unknown') => {
  const {article, term} = articleAndTerm(text);
  const others = INDEFINITE[article]?.[gender] ?? INDEFINITE[article] ?? [];
  return [text, ...others.map(other => frontOf({article: other, term}))];
};

/** What a learner's own entry offers: `bello/a`, `ciao, salve` and `pensare (a)` each hold two. */
const alternativesIn = term =>
  [term, term.replace(/\(.*?\)/g, '')]
    .flatMap(text => [text, ...text.split(/[,;]|\/(?![aeio]\b)/)])
    .flatMap(text => [
      text,
      text.replace(/\/[aeio]\b/g, ''),
      text.replace(/.\/([aeio])\b/g, '$1'),
    ])
    .filter(text => tidy(text));

const feminineOf = ({feminine, article, translation}) => {
  if (!feminine || MALE.test(translation)) {
    return [];
  }
  return article
    ? withEitherArticle(withFeminineArticle(feminine), 'f')
    : [feminine];
};

/** The word's `own` spellings, and the `others` that are just as right. */
const answersOf = word => {
  const fronts = word.pos ? [frontOf(word)] : alternativesIn(word.term);
  const asTyped = (text, gender) =>
    word.article || !word.pos ? withEitherArticle(text, gender) : [text];
  return {
    own: [
      ...fronts.flatMap(front => asTyped(front, word.gender)),
      ...(word.preposition ? [`${word.term} ${word.preposition}`] : []),
    ],
    others: [
      ...feminineOf(word),
      ...(word.also ?? []).flatMap(text => asTyped(text)),
    ],
  };
};

export const judgeWord = (typed, {word}) => {
  const {own, others} = answersOf(word);
  const all = [...own, ...others];
  const {article, term} = articleAndTerm(typed);
  // Nothing says which article an own word without one takes.
  const takesAnyArticle = !word.pos && !articleAndTerm(word.term).article;

  if (findSpelt(own, typed) || (takesAnyArticle && findSpelt(own, term))) {
    return {grade: 'right'};
  }
  if (findSpelt(others, typed)) {
    return {grade: 'right', note: `This card’s word is ${frontOf(word)}`};
  }
  const unaccented = findUnaccented(all, typed);
  if (
    unaccented &&
    !(article && articleAndTerm(unaccented).article !== article)
  ) {
    return {
      grade: 'almost',
      note: describeAccent(unaccented, typed),
      nearest: unaccented,
    };
  }
  const nouns = word.article || !word.pos ? all : [];
  const sameNoun = nouns.find(answer => {
    const noun = articleAndTerm(answer);
    return noun.article && findUnaccented([noun.term], term);
  });
  if (sameNoun) {
    const noun = articleAndTerm(sameNoun);
    const accent = findSpelt([noun.term], term)
      ? ''
      : `, and ${describeAccent(noun.term, term)}`;
    return {
      grade: 'almost',
      note: `the article is ${noun.article}${accent}`,
      nearest: sameNoun,
    };
  }
  return {grade: 'wrong'};
};
