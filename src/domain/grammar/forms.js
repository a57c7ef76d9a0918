import {splitArticle} from './articles.js';
import {ONE_WORD, gerundOf, participleOf} from './conjugate.js';
import {partsOf} from './parts.js';
import {storedPersonsOf} from './persons.js';
import {loneGerundOf, phrasesOf} from './phrases.js';
import {pluralsOf} from './plurals.js';
import {before, pronounsOf} from './pronouns.js';
import {TENSES} from './tenses.js';

const nounForms = word => {
  const {term, gender, article, feminine} = word;
  const {plural, femininePlural} = pluralsOf(word);
  return [
    {
      text: term,
      agreement:
        article === "l'"
          ? [gender]
          : splitArticle(`${article} ${term}`).agreement,
    },
    {...(plural && splitArticle(plural)), label: 'plural'},
    {text: feminine, label: 'feminine', agreement: ['f']},
    {text: femininePlural, label: 'feminine plural', agreement: ['f plural']},
  ];
};

const otherForms = word => {
  const {plural, femininePlural} = pluralsOf(word);
  return [
    {text: word.term},
    {text: plural, label: 'plural'},
    {text: word.feminine, label: 'feminine'},
    {text: femininePlural, label: 'feminine plural'},
  ];
};

// There are some 40,000 verb forms, so they are pushed onto one list and not mapped and flattened.
const verbForms = verb => {
  const parts = partsOf(verb);
  const isPartial = Boolean(parts.pronouns || parts.negation);
  const forms = [{text: verb.term}];
  const add = (spellings, label, tense, slot, bare) => {
    for (const spelling of spellings) {
      forms.push({text: spelling.toLowerCase(), label, tense, slot, bare});
    }
  };
  const withTail = spellings =>
    spellings.map(spelling => spelling + parts.tail);

  for (const {name} of TENSES) {
    const label = name.replace('-', ' ');
    for (const {phrases} of phrasesOf(parts, name)) {
      for (const {spellings, person} of phrases) {
        add(spellings, label, name, person.slot);
      }
    }
    if ((isPartial || verb.use) && ONE_WORD[name] && name !== 'imperativo') {
      for (const {index, slot} of storedPersonsOf(verb)) {
        const {spellings} = ONE_WORD[name](parts, index);
        add(withTail(spellings), label, name, slot, true);
        // vedersi is taught in the plural, but "mi vedo" can still be looked up.
        if (verb.use && parts.pronouns === 'si') {
          add(
            withTail(before(parts, pronounsOf(parts, index), spellings[0])),
            label,
            name,
            slot,
            true,
          );
        }
      }
    }
  }

  for (const participle of participleOf(parts).spellings) {
    const agreeing = ['o', 'a', 'i', 'e'].map(
      ending => participle.slice(0, -1) + ending,
    );
    add(
      withTail(agreeing),
      'participle',
      undefined,
      undefined,
      isPartial || undefined,
    );
  }
  add(loneGerundOf(parts).spellings, 'gerund');
  if (isPartial) {
    add(
      withTail(gerundOf(parts).spellings),
      'gerund',
      undefined,
      undefined,
      true,
    );
  }
  return forms;
};

/**
 * Every spelling of a word, the term first, as `{text, label, tense, slot, bare, agreement}`.
 * A spelling comes once for each place that it fills. `bare` is a verb form as it is not taught: alzo, piaccio.
 */
export const formsOf = word => {
  if (word.pos === 'verb') {
    return verbForms(word);
  }
  return [
    ...(word.pos === 'noun' ? nounForms(word) : otherForms(word)),
    ...(word.forms ?? []).map(([, text]) => ({text, label: 'form'})),
  ].filter(form => form.text);
};
