import {screen} from '@testing-library/react-native';
import {loadRoutePlan} from '../../src/store/plans';
import {
  NOW,
  createList,
  launch,
  launchWithProgress,
  pass,
  progressOf,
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

test('studying a topic at another level keeps both sessions', async () => {
  await launch();
  await tap('quick-food');
  await rate('good');
  await tap('leave', 'tab-topics', 'level-A2', 'topic-food', 'start');
  await rate('good', 'good');
  await tap('leave', 'back', 'level-All', 'topic-food');
  expect(textOf('plan')).toBe('You stopped at 1/18');
});

test('Review now carries on a review, with its missed cards and its summary, and is Home’s only button for it', async () => {
  await launchWithProgress({count: 3});
  await tap('review-now');
  const missed = textOf('card-term');
  await rate('again', 'easy');
  await launch();
  expect([textOf('due-count'), shows('continue-session')]).toEqual([
    '1',
    false,
  ]);
  await tap('review-now');
  expect(textOf('session-progress')).toBe('1/3');
  await rate('good');
  await tap('leave');
  expect(shows('review-now')).toBe(false);
  await tap('continue-session');
  expect(textOf('card-term')).toBe(missed);
  await rate('good');
  expect(
    ['again', 'good', 'easy'].map(rating => textOf(`count-${rating}`)),
  ).toEqual(['1', '2', '1']);
});

test('a card that was undone and rated again elsewhere is not asked by an older review', async () => {
  await launchWithProgress({dueAt: NOW - 2 * 86400000});
  await tap('quick-greetings');
  await rate('again');
  await tap('leave');
  await pass(10 * 60000);
  await tap('review-now');
  expect(textOf('card-term')).toBe('il pane');
  await rate('good');
  await tap('leave', 'quick-greetings', 'undo');
  await rate('good');
  await tap('leave');
  expect([shows('review-now'), textOf('continue-session')]).toEqual([
    false,
    expect.stringContaining('Greetings'),
  ]);
  const {word} = await loadRoutePlan({scopeId: 'due'}, Date.now());
  expect([word, progressOf('ciao').interval_days]).toEqual([null, 1]);
});
