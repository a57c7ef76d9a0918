import {fireEvent, screen, within} from '@testing-library/react-native';
import {useNetworkState} from 'expo-network';
import * as XLSX from 'xlsx';
import food from '../../src/content/topics/food.json';
import {translationSuggester} from '../../src/services/translation';
import {PALETTES} from '../../src/theme';
import {
  chooseFile,
  createList,
  launch,
  launchWithProgress,
  pass,
  progressOf,
  rate,
  tap,
  tapText,
  textOf,
  type,
} from '../support/app';
import {disk} from '../support/sqlite';

const tileCounts = () =>
  Object.fromEntries(
    screen
      .getAllByTestId(/^topic-/)
      .map(tile => [
        tile.props.testID.slice(6),
        parseInt(within(tile).getByText(/\d+ words$/).props.children, 10),
      ]),
  );

test('acceptance 1: first launch', async () => {
  await launch();
  expect(screen.getByText('Nothing due – start a topic')).toBeVisible();
  expect(textOf('learned-count')).toBe('0');
  expect(textOf('in-progress-count')).toBe('0');
  await tap('tab-topics');
  expect(screen.getAllByTestId(/^topic-/)).toHaveLength(20);
});

test('acceptance 2: level filter', async () => {
  await launch();
  await tap('tab-topics');
  expect(tileCounts().food).toBe(food.words.length);
  await tap('level-A1');
  const topics = require('../../src/content/topics').default;
  const expected = Object.fromEntries(
    topics.map(({id, words}) => [
      id,
      words.filter(word => word.level === 'A1').length,
    ]),
  );
  expect(tileCounts()).toEqual(expected);
  await launch();
  await tap('tab-topics');
  expect(tileCounts()).toEqual(expected);
});

test('acceptance 3: start a topic', async () => {
  await launch();
  await tap('tab-topics', 'topic-food', 'start');
  expect(textOf('card-term')).toBe('il pane');
  await rate('good');
  await tap('leave', 'word-row');
  expect(textOf('word-status')).toBe('Learning');
  expect(textOf('word-next-review')).toBe('11 Mar 2027 (tomorrow)');
  jest.setSystemTime(new Date('2027-03-11T00:00:00+01:00'));
  await launch();
  expect(textOf('due-count')).toBe('1');
});

test('acceptance 4: reaching mastered', async () => {
  await launchWithProgress({interval: 10, reps: 3});
  expect(textOf('learned-count')).toBe('0');
  await tap('review-now', 'card');
  expect(textOf('rate-good')).toBe('Good25 days');
  await tap('rate-good');
  expect(screen.getByText('Newly mastered: 1')).toBeVisible();
  await tap('done');
  expect(progressOf('pane')).toMatchObject({
    interval_days: 25,
    status: 'mastered',
  });
  expect(textOf('learned-count')).toBe('1');
});

test('acceptance 5: lapse', async () => {
  await launchWithProgress({status: 'mastered', interval: 30, reps: 5});
  await tap('quick-food');
  await rate('again');
  expect(progressOf('pane')).toMatchObject({status: 'learning', lapses: 1});
  for (let card = 0; card < 3; card++) {
    expect(textOf('card-term')).not.toBe('il pane');
    await rate('good');
  }
  expect(textOf('card-term')).toBe('il pane');
});

test('acceptance 6: favourites on Home', async () => {
  await launch();
  expect(screen.getByText(/Tap the star on any card/)).toBeVisible();
  await tap('quick-food', 'card-star', 'leave');
  expect(textOf('favourite')).toBe('il pane');
  await tap('favourite');
  expect(textOf('favourite')).toBe('bread');
  fireEvent(screen.getByTestId('favourite'), 'longPress');
  await pass();
  expect(textOf('word-term')).toBe('il pane');
});

test('acceptance 7: CSV import', async () => {
  const rows = Array.from(
    {length: 10},
    (_, row) => `voce ${row},${row === 4 ? '' : `entry ${row}`}`,
  );
  await launch();
  await chooseFile(
    'Unit 3.csv',
    Buffer.from(['word,translation', ...rows].join('\n')),
  );
  expect(textOf('import-valid-count')).toBe('9');
  expect(textOf('import-invalid-count')).toBe('1');
  expect(
    screen.getByText('Row 6 is skipped: Translation is empty'),
  ).toBeVisible();
  await tap('import-confirm');
  expect(textOf('toast')).toBe('Imported 9 words');
  expect(screen.getAllByTestId('word-row')).toHaveLength(9);
});

test('acceptance 8: Excel import with semicolons and accents', async () => {
  const book = XLSX.utils.book_new(
    XLSX.utils.aoa_to_sheet([['caffè;coffee'], ['perché;why']]),
  );
  await launch();
  await chooseFile(
    'Bar.xlsx',
    XLSX.write(book, {type: 'buffer', bookType: 'xlsx'}),
  );
  await tap('import-confirm');
  expect(screen.getByText('il caffè')).toBeVisible();
  expect(
    disk.all(
      "SELECT term, translation FROM word WHERE source = 'import' ORDER BY position",
    ),
  ).toEqual([
    {term: 'caffè', translation: 'coffee'},
    {term: 'perché', translation: 'why'},
  ]);
});

test('acceptance 9: catalog', async () => {
  await launch();
  await tap(
    'tab-lists',
    'open-catalog',
    'catalog-at-the-bar',
    'catalog-at-the-bar',
  );
  expect(
    screen.getByRole('button', {name: 'Added: At the bar'}),
  ).toBeDisabled();
  await tap('back');
  expect(textOf('list-row')).toContain('At the bar');
  expect(disk.count('word_list')).toBe(1);
});

test('acceptance 10: stats', async () => {
  await launch();
  await tap('tab-stats');
  expect(screen.getByText('Study to see charts')).toBeVisible();
  await tap('tab-home', 'quick-food');
  await rate('good', 'good', 'hard', 'easy', 'good');
  await tap('mark-mastered', 'leave');
  const home = [textOf('in-progress-count'), textOf('learned-count')];
  await tap('tab-stats');
  const chart = screen.getByRole('img', {name: 'Reviews by day. Today: 5.'});
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});
  await pass();
  expect(chart.findAll(node => node.props.content === '5')).not.toHaveLength(0);
  expect(home).toEqual(['5', '1']);
  expect([textOf('status-learning'), textOf('status-mastered')]).toEqual(home);
  expect(Number(textOf('status-new').replace(',', ''))).toBe(
    disk.count('word') - 6,
  );
});

test('acceptance 11: offline suggestion', async () => {
  jest.replaceProperty(translationSuggester, 'isAvailable', true);
  useNetworkState.mockReturnValue({isConnected: false});
  await launch();
  await createList('Flight');
  await type('field-term', 'decollo');
  expect(screen.getByTestId('suggest')).toBeDisabled();
  expect(screen.getByText('Offline')).toBeVisible();
  await type('field-translation', 'take-off');
  await tap('save-word', 'back');
  expect(textOf('word-row')).toContain('decollotake-off');
});

test('acceptance 12: theme', async () => {
  const expectTheme = (title, theme) =>
    expect(screen.getByRole('heading', {name: title})).toHaveStyle({
      color: PALETTES[theme].text,
    });
  await launch();
  await tap('tab-settings');
  await tapText('Light');
  expectTheme('Settings', 'light');
  await tapText('Dark');
  expectTheme('Settings', 'dark');
  await tap('tab-home');
  expectTheme('Ciao!', 'dark');
  await launch();
  expectTheme('Ciao!', 'dark');
});
