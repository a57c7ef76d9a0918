import {screen} from '@testing-library/react-native';
import {
  NOW,
  chooseFile,
  createList,
  launch,
  launchWithProgress,
  rate,
  shows,
  tap,
  textOf,
  type,
} from '../support/app';
import {disk} from '../support/sqlite';

const everything = () =>
  ['progress', 'review_log', 'session'].map(table =>
    disk.all(`SELECT * FROM ${table}`),
  );

test('a topic with nothing left says why and when, and its practice stores nothing', async () => {
  await launchWithProgress({count: 1000, dueAt: NOW + 3 * 86400000});
  const before = everything();
  await tap('tab-topics', 'topic-food');
  expect(textOf('plan')).toBe(
    'Nothing is due here, and you have started every word. The next word is due in 3 days.',
  );
  expect(textOf('first-card')).toContain('Practice');
  await tap('first-card', 'rate-again');
  await rate('good');
  expect(screen.getByRole('heading', {name: 'Practice · Food'})).toBeVisible();
  expect([textOf('session-progress'), shows('mark-mastered')]).toEqual([
    '1/20',
    false,
  ]);
  await tap('undo');
  expect(textOf('session-progress')).toBe('0/20');
  expect(everything()).toEqual(before);
});

test('a topic says when the allowance is what ran out', async () => {
  await launch();
  await tap(
    'tab-settings',
    ...Array(3).fill('dailyNewLimit-less'),
    'tab-home',
    'quick-verbs',
  );
  await rate(...Array(5).fill('good'));
  await tap('done', 'tab-topics', 'topic-food');
  expect(textOf('plan')).toBe(
    'Nothing is due here, and today’s new words are used up. More new words tomorrow.',
  );
});

test('favourites can be practised from English, and a verb by its forms', async () => {
  await launch();
  await tap(
    'quick-verbs',
    'card-star',
    'leave',
    'practise-favourites',
    'mode-reverse',
  );
  expect(textOf('card-term')).toBe('to be');
  await tap('card');
  expect(textOf('card-translation')).toBe('essere');
  await tap('mode-forms');
  const [person, verb] = ['card-person', 'card-term'].map(textOf);
  await tap('card');
  const forms = {
    io: 'sono',
    tu: 'sei',
    'lui/lei': 'è',
    noi: 'siamo',
    voi: 'siete',
    loro: 'sono',
  };
  expect([verb, textOf('card-translation')]).toEqual(['essere', forms[person]]);
});

test('the summary lists a missed form whose word has since stopped being a verb', async () => {
  await launch();
  await createList('Mine', [['parlare', 'to speak']]);
  await tap('back', 'practise', 'mode-forms');
  await rate('again');
  await tap('card', 'card-details', 'edit-word');
  await type('field-term', 'parlantina');
  await tap('save-word', 'back');
  await rate('good');
  expect(textOf('summary')).toContain('parlantinato speak');
});

test('the words just missed can be practised from the summary', async () => {
  await launchWithProgress({count: 2});
  await tap('review-now');
  await rate('good');
  const missed = textOf('card-term');
  await rate('again', 'good');
  await tap('practise-missed');
  expect([textOf('card-term'), textOf('session-progress')]).toEqual([
    missed,
    '0/1',
  ]);
  expect(shows('mode-forms')).toBe(false);
});

test('practice goes through a whole list in the direction chosen, over a relaunch, until each word is right', async () => {
  const rows = Array.from({length: 23}, (_, row) => `voce ${row},entry ${row}`);
  await launch();
  await chooseFile('Unit.csv', Buffer.from(rows.join('\n')));
  await tap('import-confirm', 'practise', 'mode-reverse');
  const asked = [];
  const answer = async count => {
    for (let card = 0; card < count; card++) {
      asked.push(textOf('card-term'));
      await rate('good');
    }
  };
  await answer(10);
  await launch();
  await tap('tab-lists', 'list-row', 'practise');
  expect(textOf('session-progress')).toBe('0/13');
  await type('answer-input', 'voce');
  await tap('show-answer');
  expect(textOf('answer-verdict')).toBe('Not quite');
  await tap('rate-again');
  await answer(13);
  expect(asked.sort()).toEqual(rows.map(row => row.split(',')[1]).sort());
  expect(textOf('next-review')).toContain('23 of 23 words right');
  await tap('next-step');
  expect([textOf('session-progress'), shows('answer-input')]).toEqual([
    '0/20',
    true,
  ]);
});
