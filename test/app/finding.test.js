import {screen} from '@testing-library/react-native';
import {
  NOW,
  createList,
  launch,
  launchWithProgress,
  progressOf,
  rate,
  shows,
  tap,
  textOf,
  textsOf,
  type,
} from '../support/app';
import {disk} from '../support/sqlite';

const DAY = 86400000;

describe('search', () => {
  test('from Home it finds a form, says which, and opens the word', async () => {
    await launch();
    await tap('open-search');
    await type('search', 'andremo');
    expect(textsOf('word-row')[0]).toMatch(
      /^andareto go · Verbs · A1andremo: futuro of andare/,
    );
    await tap('word-row');
    expect(textOf('word-term')).toBe('andare');
  });

  test('a miss is added to a list, and is then found there', async () => {
    await launch();
    await tap('open-search');
    await type('search', 'sgranocchiare');
    await tap('add-missing', 'choose-new-list');
    await type('field-translation', 'to munch');
    await tap('save-word', 'back');
    expect(textsOf('word-row')).toEqual([
      'sgranocchiareto munch · My wordsNew',
    ]);
  });

  test.each([
    ['A2', 'verbs', 'vado', /^andare.*Verbs · A1/],
    ['All', 'food', 'mangiare', /^mangiare.*Verbs · A1/],
  ])('at %s, %s offers %s from elsewhere', async (level, topic, query, row) => {
    await launch();
    await tap('tab-topics', `level-${level}`, `topic-${topic}`);
    await type('search', query);
    expect(screen.getByText('Elsewhere in the app')).toBeVisible();
    expect(textsOf('word-row')).toContainEqual(expect.stringMatching(row));
  });
});

describe('words I already know', () => {
  const known = () =>
    disk.all(
      "SELECT interval_days AS days, level FROM progress JOIN word ON id = word_id WHERE status = 'mastered' ORDER BY 1",
    );

  test('the ticked ones are mastered, spread from 21 to 180 days, and spend no allowance', async () => {
    await launchWithProgress({dueAt: NOW + DAY});
    await tap('tab-topics', 'level-A1', 'topic-food', 'known-words');
    await tap('known-row', 'known-confirm');
    const [{count}] = disk.all(
      "SELECT count(*) - 2 AS count FROM word WHERE topic_id = 'food' AND level = 'A1'",
    );
    const days = known().map(row => row.days);
    expect([days[0], days.at(-1), new Set(days).size]).toEqual([
      21,
      180,
      count,
    ]);
    expect(known().every(row => row.level === 'A1')).toBe(true);
    expect(progressOf('pane').status).toBe('learning');
    expect(textOf('plan')).toBe('This session: 1 new');
    await tap('back', 'tab-home');
    expect(textOf('allowance')).toBe('20 new words left today');
  });

  test('one Undo makes them all new again', async () => {
    await launch();
    await tap('tab-topics', 'topic-food', 'known-words', 'known-confirm');
    expect(known().length).toBeGreaterThan(100);
    await tap('toast-undo');
    expect(known()).toEqual([]);
    expect(textOf('plan')).toBe('This session: 20 new');
  });

  test('their Undo does not follow the learner into Study, over the ratings', async () => {
    await launch();
    await tap('tab-topics', 'topic-food', 'known-words', 'known-row');
    await tap('known-confirm');
    expect(shows('toast-undo')).toBe(true);
    await tap('start');
    expect([shows('card'), shows('toast-undo')]).toEqual([true, false]);
  });
});

describe('own words', () => {
  test('one that we know shows our grammar beside its translation, and stays the learner’s', async () => {
    await launch();
    await createList('Book', [['gatto', 'Katze']]);
    await tap('back', 'study-list', 'card');
    expect(['card-term', 'card-translation'].map(textOf)).toEqual([
      'il gatto',
      'Katze',
    ]);
    expect(screen.getByText('i gatti')).toBeVisible();
    await tap('card-details', 'edit-word');
    expect(screen.getByTestId('field-term').props.value).toBe('gatto');
    await type('field-term', 'gattone');
    await tap('save-word');
    expect(textOf('word-term')).toBe('gattone');
    await tap('back', 'rate-good');
    expect(progressOf('gattone').reps).toBe(1);
    expect(progressOf('gatto')).toBeUndefined();
  });

  test('a verb added from Word detail has its forms practised', async () => {
    await launch();
    await tap('open-search');
    await type('search', 'andare');
    await tap('word-row', 'add-to-list', 'choose-new-list');
    await tap('add-to-list', 'choose-list');
    expect(textOf('toast')).toBe('Already in My words');
    await tap('back', 'back', 'tab-lists', 'list-row', 'practise');
    await tap('mode-forms');
    expect([textOf('card-term'), shows('card-person')]).toEqual([
      'andare',
      true,
    ]);
  });

  test('those stored before a content update are matched by it', async () => {
    await launch();
    await createList('Book', [['gatto', 'cat']]);
    disk.db.exec(
      'UPDATE word SET twin_id = NULL; UPDATE settings SET content_version = NULL',
    );
    await launch();
    await tap('tab-lists', 'list-row');
    expect(textsOf('word-row')).toEqual(['il gattocatNew']);
  });

  test('a catalog list is read, and then added', async () => {
    await launch();
    await tap('tab-lists', 'open-catalog', 'read-at-the-bar');
    expect(screen.getByText('Un caffè, per favore.')).toBeVisible();
    await tap('catalog-at-the-bar', 'back', 'back');
    expect(textOf('list-row')).toContain('At the bar');
  });
});

describe('progress', () => {
  test('the first day shows on Home, the tiles and Stats', async () => {
    await launch();
    await tap('quick-verbs');
    await rate('again', 'good');
    await tap('mark-mastered', 'leave');
    expect(textOf('home-streak')).toBe('1-day streak');
    await tap('open-learning');
    expect(textsOf('word-row')).toHaveLength(2);
    await tap('back', 'open-mastered');
    expect(textsOf('word-row')).toHaveLength(1);
    await tap('back', 'tab-topics');
    expect(textOf('topic-verbs')).toMatch(/2 learning.*<1%$/);
    await tap('tab-stats');
    expect(textOf('stats-A1')).toContain('3 started, 1 mastered');
    expect(textOf('missed-word')).toMatch(/^essere.*once$/);
    await tap('practise-missed');
    expect(['card-term', 'session-progress'].map(textOf)).toEqual([
      'essere',
      '0/1',
    ]);
    await tap('leave', 'tab-home', 'continue-session');
    await rate('good', 'again');
    await tap('leave', 'tab-stats');
    expect(textOf('missed-word')).toMatch(/^essere.*twice$/);
  });

  test('the list studied last is a quick start, and its row shows what is due', async () => {
    await launch();
    await createList('Book', [['ciao', 'hi']]);
    await tap('back', 'study-list');
    await rate('good');
    jest.setSystemTime(NOW + DAY);
    await launch();
    await tap('tab-lists');
    expect(textOf('list-row')).toContain('1 word · 1 due');
    await tap('tab-home', 'quick-list');
    expect(textOf('card-term')).toBe('ciao');
  });

  test.each([
    [NOW - 1000, '20 new words left today'],
    [NOW - 9 * DAY, 'Reviews first, then new words'],
  ])('with cards due at %d, Home says "%s"', async (dueAt, text) => {
    await launchWithProgress({dueAt});
    expect(textOf('allowance')).toBe(text);
  });

  test('Home keeps its empty state when the day’s new words are done, and says so', async () => {
    await launch();
    disk.db.exec('UPDATE settings SET daily_new_limit = 5');
    await tap('quick-food');
    await rate(...Array(5).fill('good'));
    await tap('done');
    expect(screen.getByText('Nothing due – start a topic')).toBeVisible();
    expect(screen.getByText(/Today’s new words are done/)).toBeVisible();
  });
});
