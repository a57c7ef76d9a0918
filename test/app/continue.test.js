import {screen} from '@testing-library/react-native';
import {
  createList,
  launch,
  rate,
  shows,
  tap,
  tapText,
  textOf,
} from '../support/app';
import {disk} from '../support/sqlite';

test('killed after 7 of 20, there are seven logs and Continue opens the eighth card', async () => {
  await launch();
  await tap('quick-food');
  await rate(...Array(7).fill('good'));
  const eighth = textOf('card-term');
  await launch();
  expect(disk.count('review_log')).toBe(7);
  await tap('continue-session');
  expect([textOf('card-term'), textOf('session-progress')]).toEqual([
    eighth,
    '7/20',
  ]);
  await tap('undo');
  expect(disk.count('review_log')).toBe(6);
});

test('Again cards stay queued, until the day ends', async () => {
  await launch();
  await tap('quick-food');
  await rate('again', 'good', 'good');
  await launch();
  await tap('continue-session');
  await rate('good');
  expect(textOf('card-term')).toBe('il pane');
  jest.setSystemTime(new Date('2027-03-11T00:01:00+01:00'));
  await launch();
  expect(shows('continue-session')).toBe(false);
});

test('words deleted or marked in between drop out', async () => {
  await launch();
  await createList('Mine', [
    ['uno', 'one'],
    ['due', 'two'],
    ['tre', 'three'],
    ['quattro', 'four'],
  ]);
  await tap('back', 'study-list');
  await rate('good');
  await tap('leave');
  await tapText('uno');
  await tap('mark-mastered', 'back');
  await tapText('tre');
  await tap('mark-learning', 'back');
  await tapText('due');
  await tap('delete-word', 'dialog-confirm');
  await launch();
  await tap('continue-session');
  expect([textOf('card-term'), textOf('session-progress')]).toEqual([
    'quattro',
    '1/2',
  ]);
  // Undoing the first rating would wipe out the later mark.
  expect(screen.getByTestId('undo')).toBeDisabled();
});

test('a topic carries on with its unfinished session, unless the level has changed', async () => {
  await launch();
  await tap('quick-food');
  await rate('again', 'good', 'good', 'good');
  await tap('leave', 'tab-topics', 'topic-food');
  expect([textOf('plan'), textOf('start')]).toEqual([
    'You stopped at 3/20',
    'Continue',
  ]);
  expect(textOf('first-card')).toContain('il pane');
  await tap('back', 'level-A2', 'topic-food');
  expect(textOf('plan')).toBe('This session: 16 new');
});

test('new words that another session’s allowance has used drop out', async () => {
  await launch();
  await tap('quick-food');
  await rate('good');
  await tap('leave', 'quick-verbs');
  await rate('good', 'good');
  await tap('leave', 'quick-food');
  await rate('good');
  await launch();
  expect(textOf('continue-session')).toContain('Food · 2/18');
});
