// The way from Home to every screen and dialog, for a learner with the data of `SOME_OF_EVERYTHING`.
const {dueFood} = require('./test');

const SOME_OF_EVERYTHING = `
  ${dueFood(60)}
  UPDATE progress SET lapses = 1;
  INSERT INTO favorite SELECT word_id, 0 FROM progress LIMIT 2;
  INSERT INTO progress (word_id, kind, status, due_at)
    SELECT id, 'futuro', 'learning', 1 FROM word WHERE term = 'parlare';
  INSERT INTO daily_activity VALUES ('2020-01-01', 'meaning', 60, 60);
  INSERT INTO word_list VALUES ('book', 'Book', NULL, 'user', NULL, '', '');
  INSERT INTO word (id, term, term_key, translation, list_id, source, created_at, position)
    VALUES ('own', 'sgorbio', 'sgorbio', 'scrawl', 'book', 'user', '', 0);`;

const typeIn = (id, text) => app => app.see(id).fill(text);

const VERBS = ['tab-topics', 'topic-verbs'];
const BOOK = ['tab-lists', 'list-row'];
const FUTURO = [...VERBS, 'conjugate', 'tense-futuro'];
const PRACTICE = ['practise-favourites'];

/** Each is the steps to it, and last the id of something that it shows. */
const SCREENS = {
  Home: ['favourite'],
  Search: ['open-search', typeIn('search', 'andremo'), 'word-row'],
  'a search that misses': [
    'open-search',
    typeIn('search', 'zzz'),
    'add-missing',
  ],
  'In progress': ['open-learning', 'word-row'],
  Topics: ['tab-topics', 'topic-verbs'],
  'Topic detail': [...VERBS, 'word-row'],
  'Known words': [...VERBS, 'known-words', 'known-row'],
  'a verb': [...VERBS, 'word-row', 'word-term'],
  'Add to list': [...VERBS, 'word-row', 'add-to-list', 'choose-list'],
  Conjugate: [...VERBS, 'conjugate', 'tense-futuro'],
  'Free practice': [...VERBS, 'conjugate', 'free-practice', 'start-drill'],
  'a tense’s page': [...VERBS, 'word-row', 'about-tense', 'example'],
  'a question': ['review-now', 'card-term'],
  'an answer': ['review-now', 'card', 'card-translation'],
  'a typed question': [...FUTURO, 'answer-input'],
  'a typed answer': [
    ...FUTURO,
    typeIn('answer-input', 'no'),
    'show-answer',
    'answer-verdict',
  ],
  practice: [...PRACTICE, 'mode-reverse'],
  'a summary': [
    ...BOOK,
    'practise',
    'show-answer',
    'rate-again',
    'show-answer',
    'rate-good',
    'next-step',
  ],
  Lists: ['tab-lists', 'list-row'],
  'Add a list': ['tab-lists', 'lists-add', 'new-list'],
  'New list': ['tab-lists', 'lists-add', 'new-list', 'field-name'],
  'a list': [...BOOK, 'word-row'],
  'Add word': [...BOOK, 'add-word', typeIn('field-term', 'pane'), 'field-term'],
  'an own word': [...BOOK, 'word-row', 'edit-word'],
  Import: ['tab-lists', 'lists-add', 'import-file', 'pick-file'],
  Catalog: ['tab-lists', 'lists-add', 'open-catalog', 'read-at-the-bar'],
  'a catalog list': [
    'tab-lists',
    'lists-add',
    'open-catalog',
    'read-at-the-hotel',
    'catalog-at-the-hotel',
  ],
  Stats: ['tab-stats', 'status-donut'],
  Settings: ['tab-settings', 'voiceOn'],
};

/** Goes from Home to one of `SCREENS`. */
const goTo = async (app, screen) => {
  for (const step of screen.slice(0, -1)) {
    await (typeof step === 'string' ? app.tap(step) : step(app));
  }
  await app.see(screen.at(-1)).waitFor();
};

module.exports = {SCREENS, SOME_OF_EVERYTHING, goTo};
