// A scope names the words that a session draws on.

export const DUE_SCOPE = {kind: 'due', id: 'due', title: 'Review'};

export const FAVOURITES_SCOPE = {kind: 'favourites', title: 'Favourites'};

export const topicScope = ({id, name}, level) => ({
  kind: 'topic',
  id,
  level,
  title: level ? `${name} · ${level}` : name,
});

export const listScope = ({id, name}) => ({kind: 'list', id, title: name});

export const chosenScope = (wordIds, title) => ({
  kind: 'chosen',
  wordIds,
  title,
});
