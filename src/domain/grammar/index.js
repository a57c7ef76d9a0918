// The server and the scripts load this folder with plain Node, so its imports carry their extension.
export {splitArticle, withFeminineArticle} from './articles.js';
export {deckOf} from './decks.js';
export {findInExample} from './examples.js';
export {formsOf} from './forms.js';
export {inflectionsOf, stressIn} from './inflections.js';
export {briefPerfectOf, tablesOf} from './tables.js';
export {TENSES} from './tenses.js';
