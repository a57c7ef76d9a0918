export const LEVELS = ['A1', 'A2', 'B1'];

/** The word as it is shown and spoken: a noun comes with its article. */
export const frontOf = ({article, term}) => {
  if (!article) {
    return term;
  }
  return article.endsWith("'") ? article + term : `${article} ${term}`;
};

const PLURAL_ARTICLES = ['i', 'gli', 'le'];

/** "masculine noun", "feminine plural noun", "verb". Own words have no class. */
export const wordClassOf = ({pos, gender, article}) =>
  [
    {m: 'masculine', f: 'feminine'}[gender],
    PLURAL_ARTICLES.includes(article) && 'plural',
    pos,
  ]
    .filter(Boolean)
    .join(' ');

export const isVerb = word => word.pos === 'verb';
