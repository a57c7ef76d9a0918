const {formsOf, splitArticle} = require('../../src/domain/grammar/index.js');
const {foldForSearch, termKey} = require('../../src/domain/text');

const lookupKey = text => termKey(text).replace(/ ?[.?!…]{1,3}$/, '');

// The catalog writes a noun with its article, and a sentence with a capital.
const spellingsOf = entry =>
  entry.isFromCatalog
    ? [{text: entry.term, ...splitArticle(entry.term)}]
    : formsOf(entry);

/** Where two words share a spelling, the lower rank wins: a term, a common form, a later tense, then a verb short of its pronoun. */
const rankOf = ({label, tense = 'presente', bare}) => {
  if (bare) {
    return 3;
  }
  if (tense !== 'presente') {
    return 2;
  }
  return label ? 1 : 0;
};

const groupBy = (forms, keyOf) => {
  const groups = new Map();
  for (const form of forms) {
    const key = keyOf(form.key);
    groups.set(key, [...(groups.get(key) ?? []), form]);
  }
  return groups;
};

/**
 * A noun must agree with the article: "il mento" is not "I lie", nor "il fronte" the forehead.
 * Other words pass only where an article can turn them into nouns: "il rosso", "il mio", "il mangiare".
 */
const pickByArticle = (forms, agreement) => {
  const nouns = forms.filter(form => form.agreement);
  return nouns.length
    ? nouns.find(form => form.agreement.some(kind => agreement.includes(kind)))
    : forms.find(({entry, label}) => entry.pos !== 'verb' || !label);
};

/** Returns `(term, to) => translation`, which is undefined for a word that it lacks. */
const createTranslator = entries => {
  const forms = entries
    .flatMap(entry =>
      spellingsOf(entry).map(form => ({
        entry,
        key: lookupKey(form.text),
        rank: rankOf(form),
        label: form.label,
        agreement: form.agreement,
      })),
    )
    .sort((a, b) => a.rank - b.rank);
  const exact = groupBy(forms, key => key);
  const unaccented = groupBy(forms, foldForSearch);

  // The word is chosen before the language: "il vicino" must get no Spanish rather than "near".
  // Only the catalog gives way, since it repeats topic words and has nothing but English.
  const formsFor = (key, to) =>
    (exact.get(key) ?? unaccented.get(foldForSearch(key)) ?? []).filter(
      ({entry}) => !entry.isFromCatalog || entry.translations[to],
    );

  const findForm = (key, to) => {
    const [whole] = formsFor(key, to);
    const noun = !whole && splitArticle(key);
    return noun
      ? pickByArticle(formsFor(noun.text, to), noun.agreement)
      : whole;
  };

  return (term, to) => findForm(lookupKey(term), to)?.entry.translations[to];
};

module.exports = {createTranslator};
