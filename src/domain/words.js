/** The word as it is shown and spoken: a noun comes with its article. */
export const frontOf = ({article, term}) => {
  if (!article) {
    return term;
  }
  return article.endsWith("'") ? article + term : `${article} ${term}`;
};

const PLURAL_ARTICLES = ['i', 'gli', 'le'];

/** "masculine noun", "feminine plural noun", "verb". Own words have no kind. */
export const kindOf = ({pos, gender, article}) =>
  [
    {m: 'masculine', f: 'feminine'}[gender],
    PLURAL_ARTICLES.includes(article) && 'plural',
    pos,
  ]
    .filter(Boolean)
    .join(' ');

/** Every spelling under which a word can turn up in a sentence. */
export const formsOf = word =>
  [
    word.term,
    frontOf(word),
    word.plural,
    word.feminine,
    ...(word.present ?? []),
    ...(word.participle
      ? [...'oaie'].map(ending => word.participle.slice(0, -1) + ending)
      : []),
  ].filter(Boolean);
