// Finds words by any form or meaning, as people type them.
import VERB_FORMS from '../content/verbForms.json';
import {formsOf} from './grammar';
import {coreOf, coresOf, plainOf} from './searchKeys';
import {cleanText, termKey} from './text';
import {frontOf, isVerb} from './words';

/** A search gives only its best matches, so that its first letter is as quick as its last. */
export const MOST_MATCHES = 200;

// A word is searched as one line, whose parts are told apart by characters that no stored text holds.
const HEAD = '\x01';
const FIRST_SENSE = '\x02';
const END = '\x03';
const NEXT_LINE = '\x04';

/** The cores of a word's forms. Those of the verbs are bundled, since conjugating them all is slow. */
export const formKeysOf = word =>
  (isVerb(word) && VERB_FORMS[word.term]?.split(',')) || coresOf(word);

const lineOf = word => {
  const senses = word.translation.replace(/[,;(]/g, ` ${END} `);
  const line = `${HEAD} ${word.term} ${END}${FIRST_SENSE} ${senses} ${END}`;
  return word.pos
    ? `${line} ${formKeysOf(word).join(` ${END} `)} ${END}${HEAD} ${frontOf(word)} ${END}`
    : line;
};

/** What a line must hold for each rank, best first. */
const patternsOf = key => ({
  exact: [HEAD, FIRST_SENSE, `${FIRST_SENSE} to`, END, `${END} to`].map(
    start => `${start} ${key} ${END}`,
  ),
  partial: [
    ` ${key} `,
    `${HEAD} ${key}`,
    `${FIRST_SENSE} ${key}`,
    `${FIRST_SENSE} to ${key}`,
    ` ${key}`,
    key,
  ],
});

const keyOf = text => plainOf(cleanText(text)).trim();

/** The forms of `word` that the end of `key` spells, and how many of its words they leave out. */
const formsSpelt = (word, key) => {
  const forms = word.pos ? formsOf(word) : [{text: word.term}];
  const keys = forms.map(form => keyOf(form.text));
  const typed = key.split(' ');
  const leading = typed.length - coreOf(key).split(' ').length;
  for (let skipped = 0; skipped <= leading; skipped++) {
    const rest = typed.slice(skipped).join(' ');
    if (keys.includes(rest)) {
      return {forms: forms.filter((_, at) => keys[at] === rest), skipped};
    }
  }
  return {forms: [], skipped: leading + 1};
};

/** A form typed without its pronouns, with them: "ce ne andremo". */
const formsCompleting = (word, key) => {
  const forms = formsOf(word).filter(
    form => coreOf(keyOf(form.text)) === coreOf(key),
  );
  const shown = forms.find(form => keyOf(form.text).endsWith(key)) ?? forms[0];
  return forms.filter(form => form.text === shown.text);
};

/** "andremo: futuro of andare", where `query` is a form of `word` other than its term. */
export const describeMatch = (word, query) => {
  const key = keyOf(query);
  if (!word.pos || !formKeysOf(word).includes(coreOf(key))) {
    return null;
  }
  const spelt = formsSpelt(word, key).forms.filter(form => !form.bare);
  const forms = spelt.length > 0 ? spelt : formsCompleting(word, key);
  const labels = new Set(forms.map(form => form.label));
  if (labels.size > 1) {
    labels.delete('form');
  }
  return forms.length > 0 && !labels.has(undefined)
    ? `${forms[0].text}: ${[...labels].join(' or ')} of ${word.term}`
    : null;
};

/** Where the query has more words or an accent, the matches that account for those lead. */
const closestFirst = (matches, query, key) => {
  const accented = /[àèéìòù]/.exec(termKey(query))?.[0];
  if (!accented && coreOf(key) === key) {
    return matches;
  }
  const distanceOf = word => {
    const {forms, skipped} = formsSpelt(word, key);
    const hasAccent = forms.some(form => form.text.includes(accented));
    return 2 * skipped + (hasAccent ? 0 : 1);
  };
  return matches
    .map(word => [distanceOf(word), word])
    .sort(([a], [b]) => a - b)
    .map(([, word]) => word);
};

/**
 * Returns `query => words`. Whole terms, senses and forms rank first, then whole words, starts of
 * words and other matches. Within a rank, `words` keep their order.
 */
export const createSearch = words => {
  const lines = plainOf(words.map(lineOf).join(NEXT_LINE)).split(NEXT_LINE);
  const places = words.map((_, at) => at);
  return query => {
    const key = keyOf(query);
    if (!key) {
      return [];
    }
    const core = coreOf(key);
    const variants = [...new Set([key, core])].map(patternsOf);
    const found = new Set();
    const collect = (patterns, among) => {
      for (const pattern of patterns) {
        for (let at = 0; at < among.length && found.size < MOST_MATCHES; at++) {
          if (lines[among[at]].includes(pattern)) {
            found.add(words[among[at]]);
          }
        }
      }
      return [...found];
    };
    const holding = (text, among) =>
      among.filter(at => lines[at].includes(text));
    const possible = holding(core, places);
    const exact = collect(
      variants.flatMap(each => each.exact),
      holding(` ${core} ${END}`, possible),
    );
    const all = collect(
      variants.flatMap(each => each.partial),
      possible,
    );
    return closestFirst(exact, query, key).concat(all.slice(exact.length));
  };
};
