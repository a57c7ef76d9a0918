import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {ScreenStackItem} from 'react-native-screens';
import {translationSuggester} from '../../src/services/translation';
import {
  chooseFile,
  createList,
  launch,
  pass,
  rate,
  shows,
  tap,
  tapText,
  textOf,
  type,
} from '../support/app';
import {sharedBytes} from '../support/backups';
import {cannedSuggester} from '../support/cannedSuggester';
import {disk} from '../support/sqlite';

const ownTerms = () =>
  disk
    .all('SELECT term FROM word WHERE list_id IS NOT NULL ORDER BY position')
    .map(word => word.term);
const translationField = () => screen.getByTestId('field-translation');

beforeEach(launch);

test.each([
  ['  CAFFÈ  d’orzo ', 'x', 'Already in this list'],
  [' ', 'x', 'Word is empty'],
  ['tè', 'x'.repeat(121), 'Translation is over 120 characters'],
])(
  'the word "%s" is refused beside its field',
  async (term, translation, message) => {
    await createList('Bar', [
      ["caffè d'orzo", 'barley coffee'],
      [term, translation],
    ]);
    expect(screen.getByText(message)).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      message,
    );
    expect(ownTerms()).toEqual(["caffè d'orzo"]);
  },
);

test('typed text is cleaned, stays text, and accents tell words apart', async () => {
  await createList('Odd', [
    ['e', 'and'],
    [' e\u0300\t', 'is'],
    ["'); DROP TABLE word; --", '<b>"x"</b>'],
  ]);
  expect(ownTerms()).toEqual(['e', 'è', "'); DROP TABLE word; --"]);
});

test('leaving a form asks before typed text is lost', async () => {
  await createList('Mine');
  await type('field-term', 'bozza');
  await tap('back', 'dialog-cancel');
  expect(screen.getByTestId('field-term')).toHaveDisplayValue('bozza');
  await tap('back', 'dialog-confirm');
  expect(screen.getByText('No words yet')).toBeVisible();
});

test('editing a word keeps its progress, and a list can be renamed', async () => {
  await createList('Mine', [['gattto', 'cat']]);
  await tap('back', 'study-list');
  await rate('good');
  await tap('done', 'word-row', 'edit-word');
  await type('field-term', 'gattone');
  await tap('save-word');
  expect([textOf('word-term'), textOf('word-review-count')]).toEqual([
    'gattone',
    '1',
  ]);
  await tap('back', 'rename-list');
  await type('field-name', 'Pets');
  await tapText('A2');
  await tap('save-list', 'back');
  expect(textOf('list-row')).toContain('PetsA2 · 1 word');
});

test('a swipe offers Delete, which can be undone with the word’s star and history', async () => {
  await createList('Mine', [
    ['uno', 'one'],
    ['due', 'two'],
  ]);
  await tap('back', 'study-list', 'card-star');
  await rate('good');
  await tap('leave');
  const stored = () =>
    ['word', 'progress', 'review_log', 'favorite', 'daily_activity'].map(
      table => disk.all(`SELECT * FROM ${table} ORDER BY 1`),
    );
  const before = stored();
  act(() =>
    screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpenStartDrag(),
  );
  await tap('swipe-delete');
  expect(ownTerms()).toEqual(['due']);
  expect(screen.getAllByTestId('word-row')).toHaveLength(1);
  await tap('toast-undo');
  expect(stored()).toEqual(before);
  expect(screen.getAllByTestId('word-row')).toHaveLength(2);
});

test('a word that matches a built-in one is exported, compared and deleted as it was written', async () => {
  await createList('Mine', [
    ['un caffè', 'coffee'],
    ['Il pane', 'bread'],
  ]);
  await tap('back', 'export-list');
  expect(Buffer.from(await sharedBytes()).toString()).toContain(
    '"un caffè","coffee"\r\n"Il pane","bread"',
  );
  await tap('word-row', 'add-to-list', 'choose-list');
  expect(textOf('toast')).toBe('Already in Mine');
  await tap('delete-word');
  expect(screen.getByText(/“un caffè” and its progress/)).toBeVisible();
  await tap('dialog-cancel', 'back');
  act(() =>
    screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpenStartDrag(),
  );
  await tap('swipe-delete');
  expect(textOf('toast')).toBe('Deleted “un caffè”');
});

test('a built-in word can be reset, keeping its star and activity, but not edited or deleted', async () => {
  await tap('quick-food', 'card-star');
  await rate('good');
  await tap('leave', 'tab-topics', 'topic-food', 'word-row');
  expect([shows('edit-word'), shows('delete-word')]).toEqual([false, false]);
  await tap('reset-word', 'dialog-confirm');
  expect([textOf('word-status'), textOf('word-review-count')]).toEqual([
    'New',
    '0',
  ]);
  expect([disk.count('favorite'), disk.count('review_log')]).toEqual([1, 1]);
});

test('deleting a catalog copy takes its words, progress and logs, and makes it addable again', async () => {
  await tap(
    'tab-lists',
    'open-catalog',
    'catalog-at-the-bar',
    'back',
    'list-row',
    'study-list',
  );
  await rate('good');
  await tap('leave', 'delete-list', 'dialog-cancel');
  expect(disk.count('word_list')).toBe(1);
  await tap('delete-list', 'dialog-confirm');
  expect([
    ownTerms(),
    disk.count('progress'),
    disk.count('review_log'),
  ]).toEqual([[], 0, 0]);
  await tap('open-catalog');
  expect(screen.getByTestId('catalog-at-the-bar')).toBeEnabled();
  await tap('back', 'tab-home');
  expect(shows('continue-session')).toBe(false);
});

test('the Delete list dialog warns of the chart and the streak', async () => {
  await createList('Mine');
  await tap('back', 'delete-list');
  expect(screen.getByText(/Stats chart.*streak loses/)).toBeVisible();
});

test('only a swipe from the edge goes back, so that rows can be swiped', async () => {
  await createList('Mine');
  const screens = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(screens.map(({props}) => props.fullScreenSwipeEnabled)).toEqual([
    false,
    false,
    false,
  ]);
});

describe('Suggest translation', () => {
  const answerLate = answer => {
    translationSuggester.suggest = () =>
      new Promise(resolve => setTimeout(resolve, 3000, answer));
  };
  beforeEach(() => {
    Object.assign(translationSuggester, cannedSuggester);
  });

  test('fills in the chosen language, or says there is no suggestion', async () => {
    await tap('tab-settings', 'translationLang-es');
    await createList('Mine');
    await type('field-term', 'sconosciutissimo');
    await tap('suggest');
    expect(screen.getByText('No suggestion')).toBeVisible();
    await type('field-term', 'gatto');
    await tap('suggest');
    expect(translationField()).toHaveDisplayValue(/gato/);
  });

  test('never overwrites what was typed meanwhile', async () => {
    answerLate('cat');
    await createList('Mine');
    await type('field-term', 'gatto');
    await tap('suggest');
    await type('field-translation', 'tomcat');
    await pass(3000);
    expect(translationField()).toHaveDisplayValue('tomcat');
  });

  test('is only offered beside a typed translation', async () => {
    await createList('Mine');
    await type('field-term', 'gatto');
    await type('field-translation', 'tomcat');
    await tap('suggest');
    expect(translationField()).toHaveDisplayValue('tomcat');
    await tapText('Use “cat”');
    expect(translationField()).toHaveDisplayValue('cat');
    expect(shows('use-suggestion')).toBe(false);
  });

  test('a slow answer neither blocks the next word nor lands in it', async () => {
    answerLate('cat');
    await createList('Mine');
    await type('field-term', 'gatto');
    await tap('suggest');
    await type('field-term', 'pane');
    await pass(1000);
    answerLate('bread');
    await tap('suggest');
    await pass(2000);
    expect(translationField()).toHaveDisplayValue('');
    await pass(1000);
    expect(translationField()).toHaveDisplayValue('bread');
  });

  test('with no backend it is disabled, and says why', async () => {
    translationSuggester.isAvailable = false;
    await createList('Mine');
    await type('field-term', 'gatto');
    expect(screen.getByTestId('suggest')).toBeDisabled();
    expect(screen.getByText(/has no suggestion server/)).toBeVisible();
  });
});

describe('import', () => {
  test('checks duplicates against the chosen list', async () => {
    await createList('Mine', [['PANE', 'bread']]);
    await tap('back', 'back');
    await chooseFile('more.csv', Buffer.from('bread,pane,1\nwine,vino,2'));
    expect(screen.getByText('1 extra column ignored.')).toBeVisible();
    await tapText('Mine');
    expect(
      screen.getByText('Row 1 is skipped: Already in this list'),
    ).toBeVisible();
    await tap('import-confirm');
    expect([ownTerms(), disk.count('word_list')]).toEqual([
      ['PANE', 'vino'],
      1,
    ]);
  });

  test('names the cause of a refusal', async () => {
    await chooseFile('old.csv', Buffer.from('caffè,coffee', 'latin1'));
    expect(textOf('import-error')).toMatch(/Could not read this file.*UTF-8/);
  });

  test('saves all rows or none', async () => {
    await chooseFile('two.csv', Buffer.from('pane,bread\nvino,wine'));
    disk.beforeSql = sql => {
      if (sql.startsWith('UPDATE word_list')) {
        throw new Error('database or disk is full');
      }
    };
    await tap('import-confirm');
    expect(textOf('toast')).toContain('Could not save');
    expect([ownTerms(), disk.count('word_list')]).toEqual([[], 0]);
    disk.beforeSql = null;
    await tap('import-confirm');
    expect(ownTerms()).toEqual(['pane', 'vino']);
  });
});
