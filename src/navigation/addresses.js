// The address of each screen in a browser, which follows the `#` so that any static host serves it.
// A place is a tab or a stacked screen, as {name, params}.
import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import {TOPICS} from '../content';

const TOPIC = `topics/:topicId(${TOPICS.map(({id}) => id).join('|')})`;

const TAB_PATHS = {
  Home: '',
  Topics: 'topics',
  Lists: 'lists',
  Stats: 'stats',
  Settings: 'settings',
};

// Parameters that a path does not name go in its query.
const PATHS = {
  ...TAB_PATHS,
  TopicDetail: TOPIC,
  KnownWords: `${TOPIC}/known`,
  Study: 'study/:scopeId',
  WordDetail: 'word/:wordId',
  StatusWords: 'words/:status(learning|mastered)',
  Search: 'search',
  Conjugate: 'conjugate',
  Drill: 'conjugate/practice',
  TenseGuide: 'tense/:tense',
  ListEditor: 'lists/:listId',
  ListForm: 'name-list/:listId?',
  WordForm: 'lists/:listId/word/:wordId?',
  Import: 'import',
  Catalog: 'catalog',
  CatalogList: 'catalog/:catalogId',
};

const CONFIG = {screens: PATHS};

export const TABS = Object.keys(TAB_PATHS);

export const HOME = {name: 'Home'};

// Most launches are at Home, and need not wait for the paths to be parsed.
export const addressOf = place =>
  place.name === HOME.name ? '/' : getPathFromState({routes: [place]}, CONFIG);

/** The place at an address, or Home if there is none. */
export const placeAt = address => {
  if (!address) {
    return HOME;
  }
  try {
    const [{name, params}] = getStateFromPath(address, CONFIG).routes;
    return {name, params};
  } catch {
    return HOME;
  }
};
