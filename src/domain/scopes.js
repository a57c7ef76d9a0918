// A scope names the words that a session draws on. Its id is all that a route or a saved session needs.
import {topicById} from '../content';
import {KINDS} from './cards';

const scopeOf = (kind, id, title, more) => ({
  kind,
  id,
  title,
  cardKind: 'meaning',
  ...more,
});

export const DUE_SCOPE = scopeOf('due', 'due', 'Review');

export const FAVOURITES_SCOPE = scopeOf(
  'favourites',
  'favourites',
  'Favourites',
);

export const MISSED_SCOPE = scopeOf('missed', 'missed', 'Missed most');

/** The words of a `status`, to look through. */
export const statusScope = status => scopeOf('status', status);

export const topicScope = ({id, name}, level) =>
  scopeOf(
    'topic',
    level ? `${id}.${level}` : id,
    level ? `${name} · ${level}` : name,
    {ownerId: id, level},
  );

export const listScope = ({id, name}) =>
  scopeOf('list', id, name, {ownerId: id});

/** The verbs that have cards in a tense. Planning needs their `wordIds` added. */
export const deckScope = tense =>
  scopeOf('deck', tense, KINDS[tense].title, {cardKind: tense});

/** Any words, for practice. Only with an `id` is a lap through them remembered. */
export const chosenScope = (wordIds, title, id = null) =>
  scopeOf('chosen', id, title, {wordIds});

export const DRILL_SCOPE = chosenScope([], 'Verb forms', 'verb-forms');

/** The scope that an id names. A list's comes without its title. */
export const scopeById = id => {
  const [ownerId, level = null] = id.split('.');
  const topic = topicById(ownerId);
  if (topic) {
    return topicScope(topic, level);
  }
  if (KINDS[id]?.isTense) {
    return deckScope(id);
  }
  return (
    [DUE_SCOPE, FAVOURITES_SCOPE, MISSED_SCOPE, DRILL_SCOPE].find(
      scope => scope.id === id,
    ) ?? listScope({id})
  );
};

/** A scope with the name that its list has now, if it is a list's. */
export const named = (scope, listName) => ({
  ...scope,
  title: listName ?? scope.title,
});
