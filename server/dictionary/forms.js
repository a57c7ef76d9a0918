const {splitArticle} = require('./articles');

// Where two words share a spelling, the lower rank wins.
const HEADWORD = 0;
const LISTED = 1;
const DERIVED = 2;

// Spelling alone cannot tell bianchi from simpatici, so both endings are accepted.
const PLURAL_ENDINGS = [
  [/([cg])o$/, ['$1hi', '$1i']],
  [/([cg])a$/, ['$1he']],
  [/([cg])ia$/, ['$1e', '$1ie']],
  [/ista$/, ['isti', 'iste']],
  [/i?o$|e$/, ['i']],
  [/a$/, ['e']],
];

const regularPlurals = singular => {
  const [ending, plurals = []] =
    PLURAL_ENDINGS.find(([pattern]) => pattern.test(singular)) ?? [];
  return plurals.map(plural => singular.replace(ending, plural));
};

const formsAt = (rank, texts, agreement) =>
  texts.filter(Boolean).map(text => ({text, rank, agreement}));

const nounForms = ({term, gender, article, plural, feminine}) => [
  ...formsAt(
    HEADWORD,
    [term],
    article === "l'" ? [gender] : splitArticle(`${article} ${term}`).agreement,
  ),
  ...(plural ? [{...splitArticle(plural), rank: LISTED}] : []),
  ...formsAt(LISTED, [feminine], ['f']),
  ...formsAt(DERIVED, feminine ? regularPlurals(feminine) : [], ['f plural']),
];

const verbForms = ({term, present, participle}) => {
  const used = present.filter(Boolean);
  const withoutPronouns = used.map(form => form.split(/[ ']/).pop());
  const agreeing = ['a', 'i', 'e'].map(end => participle.replace(/o$/, end));
  return [
    ...formsAt(HEADWORD, [term]),
    ...formsAt(LISTED, [...used, participle]),
    ...formsAt(DERIVED, [...withoutPronouns, ...agreeing]),
  ];
};

const otherForms = ({term, pos, feminine}) => {
  const hasPlural = pos === 'adjective' || (feminine && pos !== 'number');
  const singulars = hasPlural ? [term, feminine].filter(Boolean) : [];
  return [
    ...formsAt(HEADWORD, [term]),
    ...formsAt(LISTED, [feminine]),
    ...formsAt(DERIVED, singulars.flatMap(regularPlurals)),
  ];
};

// The catalog writes a noun with its article, and a sentence with a capital.
const catalogForms = ({term}) => [
  {text: term, ...splitArticle(term), rank: HEADWORD},
];

/** The spellings of an entry, as `{text, rank, agreement}`. Only a noun has an agreement. */
const formsOf = entry => {
  if (entry.isFromCatalog) {
    return catalogForms(entry);
  }
  return ({noun: nounForms, verb: verbForms}[entry.pos] ?? otherForms)(entry);
};

module.exports = {formsOf};
