const {termKey} = require('../../src/domain/text');
const {splitArticle} = require('./articles');
const {formsOf} = require('./forms');

const lookupKey = text => termKey(text).replace(/ ?[.?!…]{1,3}$/, '');

const indexForms = entries => {
  const index = new Map();
  entries
    .flatMap(entry => formsOf(entry).map(form => ({...form, entry})))
    .sort((a, b) => a.rank - b.rank)
    .forEach(form => {
      const key = lookupKey(form.text);
      index.set(key, [...(index.get(key) ?? []), form]);
    });
  return index;
};

const pickByArticle = (forms, agreement) =>
  forms.find(form => form.agreement?.some(kind => agreement.includes(kind))) ??
  forms.find(form => form.agreement) ??
  forms[0];

/** Returns `(term, to) => translation`, which is undefined for a word that it lacks. */
const createTranslator = entries => {
  const index = indexForms(entries);

  // The word is chosen before the language: "il vicino" must get no Spanish rather than "near".
  // Only the catalog gives way, since it repeats topic words and has nothing but English.
  const formsFor = (key, to) =>
    (index.get(key) ?? []).filter(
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
