import {STRESSED_ERE, exceptionsOf} from './exceptions.js';
import {lastVowelOf, listedStress, markAt, markIn} from './stress.js';

// "non vedere l'ora", "andarsene", "voler bene": a negation, the verb, its pronouns and the rest of the phrase.
const TERM = /^(non )?(\S+?r)(?:r?e|(si|ci|la|ne|[sc]e(?:la|ne)))?( .+)?$/;

// porre, tradurre and distrarre lose an r before a pronoun: distrarsi. Unlike entrare, they have no participle in -ato.
const DOUBLE_R = /(por|dur|trar)$/;

const markWords = (verb, text) =>
  text.replace(/[a-z]+/g, word => listedStress(verb, word) ?? word);

const withoutTail = (form, tail) =>
  tail && form.endsWith(tail) ? form.slice(0, -tail.length) : form;

/** The stored present without pronouns or the rest of the phrase, and with its stress. */
const markedPresent = (verb, tail) => {
  const forms = verb.present.map(
    form => form && withoutTail(form, tail).split(/[ ']/).pop(),
  );
  const listed = listedStress(verb, forms[0] ?? forms[2]);
  return forms.map((form, person) => {
    if (!form || /[àèò]$/.test(form)) {
      return form;
    }
    if (person === 3 || person === 4) {
      return markAt(form, form.length - 3);
    }
    const stem = form.replace(person === 5 ? /[aon]no$/ : /.$/, '');
    return markAt(form, listed ? markIn(listed) : lastVowelOf(stem));
  });
};

const markedInfinitive = infinitive =>
  markAt(
    infinitive,
    infinitive.endsWith('ere') && !STRESSED_ERE.test(infinitive)
      ? lastVowelOf(infinitive.slice(0, -3))
      : infinitive.search(/[aeiou]r+e$/),
  );

/** A verb of the content, taken apart into what its forms are built from. */
export const partsOf = verb => {
  const [, negation = '', head, pronouns = '', tail = ''] = TERM.exec(
    verb.term,
  );
  const participle = withoutTail(verb.participle, tail);
  const infinitive =
    head + (DOUBLE_R.test(head) && !participle.endsWith('ato') ? 're' : 'e');
  const exceptions = exceptionsOf(infinitive);
  const present = markedPresent(verb, tail);
  const stem = infinitive.slice(0, -3);
  return {
    verb,
    exceptions,
    negation,
    pronouns,
    tail: markWords(verb, tail),
    infinitive: markedInfinitive(infinitive),
    stem,
    vowel: infinitive.at(-3),
    // invio and scio keep an i that studio and mangio lose before i and e.
    keepsI: present[2]?.endsWith('Ia') ?? false,
    present,
    participle,
  };
};

/** The verb's term with its stress: "andArsene". */
export const markedTermOf = verb => {
  const {negation, infinitive, tail} = partsOf(verb);
  const head = verb.term.slice(negation.length, verb.term.length - tail.length);
  return negation + markAt(head, markIn(infinitive)) + tail;
};
