import {fireEvent, screen} from '@testing-library/react-native';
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
  textOf,
  type,
} from '../support/app';
import {disk} from '../support/sqlite';

const DAY = 86400000;

const enter = async () => {
  fireEvent(screen.getByTestId('answer-input'), 'submitEditing');
  await pass(250);
};

const launchKnowing = async options => {
  await launchWithProgress({
    interval: 8,
    reps: 3,
    dueAt: NOW + 5 * DAY,
    ...options,
  });
  await tap('tab-settings', 'recallOn', 'tab-home');
};

test('a learner types l’acqua for water, hears what was wrong, and meets the card on its own day', async () => {
  await launchKnowing({where: "term = 'acqua'"});
  await tap('review-now');
  expect([textOf('card-term'), shows('mark-mastered')]).toEqual([
    'water',
    false,
  ]);
  await type('answer-input', 'la acqua');
  await enter();
  expect(
    ['answer-verdict', 'card-translation', 'answer-typed'].map(textOf),
  ).toEqual(["Almost: the article is l'", "l'acqua", 'la acqua']);
  await enter();
  expect(disk.all('SELECT kind, rating FROM review_log')).toEqual([
    {kind: 'recall', rating: 'hard'},
  ]);
  expect(progressOf('acqua')).toMatchObject({interval_days: 8, reps: 3});
  await tap('done');
  expect([shows('due-count'), textOf('in-progress-count')]).toEqual([
    false,
    '1',
  ]);
  jest.setSystemTime(NOW + DAY);
  await launch();
  await tap('review-now');
  expect(textOf('card-term')).toBe('water');
});

test('the accent keys type, the learner may choose another rating, and the field starts empty again', async () => {
  await launchKnowing({where: "term IN ('caffè', 'tè')", count: 2});
  await tap('review-now');
  await type(
    'answer-input',
    textOf('card-term') === 'tea' ? 'il t' : 'il caff',
  );
  await tap('key-è', 'show-answer');
  expect(textOf('answer-verdict')).toBe('Right');
  await tap('rate-easy');
  expect(disk.value('SELECT rating FROM review_log')).toBe('easy');
  expect(screen.getByTestId('answer-input')).toHaveDisplayValue('');
  await enter();
  expect([shows('answer-verdict'), shows('card-translation')]).toEqual([
    false,
    true,
  ]);
  await enter();
  expect(disk.count('review_log')).toBe(1);
});

test('with 2,000 known words recall adds 20 cards today, and off hides them but keeps their schedules', async () => {
  await launchKnowing({count: 2000, where: 'true'});
  expect(textOf('due-count')).toBe('20');
  await tap('review-now');
  expect(textOf('session-progress')).toBe('0/20');
  await rate('good');
  await tap('leave');
  expect(textOf('due-count')).toBe('19');
  expect(screen.getByText('20 new words left today')).toBeVisible();
  await tap('tab-settings', 'recallOn', 'tab-home');
  expect([shows('due-count'), shows('continue-session')]).toEqual([
    false,
    false,
  ]);
  expect(disk.count("progress WHERE kind = 'recall'")).toBe(1);
});

test('the summary offers recall once, when a word is ready', async () => {
  await launchWithProgress({interval: 0, reps: 0});
  const review = async day => {
    jest.setSystemTime(NOW + day * DAY);
    await launch();
    await tap('review-now');
    await rate('good');
    return shows('recall-offer');
  };
  expect([await review(0), await review(1)]).toEqual([false, true]);
  expect(await review(4)).toBe(false);
});

test('a word marked mastered brings the offer on a later day, not on the first summary', async () => {
  await launch();
  await createList('Mine', [
    ['gatto', 'cat'],
    ['cane', 'dog'],
  ]);
  await tap('back', 'study-list', 'mark-mastered');
  await rate('good');
  expect([shows('summary'), shows('recall-offer')]).toEqual([true, false]);
  jest.setSystemTime(NOW + DAY);
  await launch();
  await tap('review-now');
  await rate('hard');
  expect(shows('recall-offer')).toBe(true);
});

test('a topic tells its new recall cards from those that are due, as its tile does', async () => {
  await launchKnowing({count: 3});
  disk.db.exec(
    "UPDATE progress SET due_at = 0 WHERE word_id = (SELECT id FROM word WHERE term = 'pane')",
  );
  await tap('tab-topics');
  expect(textOf('topic-food')).toContain('1 due');
  await tap('topic-food');
  expect(textOf('plan')).toBe(
    'This session: 1 due · 20 new · 2 new recall cards',
  );
});

test('what is coming allows for the recall cards that tomorrow may bring', async () => {
  await launchWithProgress({});
  await tap('tab-settings', 'recallOn', 'tab-home', 'review-now');
  await rate('good');
  expect(textOf('next-review')).toBe(
    'Next review in 3 days, or sooner for recall cards.',
  );
  await tap('next-step');
  await rate('good');
  await tap('leave');
  expect(
    screen.getByText('About 1 tomorrow, plus any new recall cards'),
  ).toBeVisible();
  jest.setSystemTime(NOW + DAY);
  await launch();
  expect(textOf('due-count')).toBe('2');
});

test('a recall card that waited for its meaning card is no backlog', async () => {
  await launchKnowing();
  disk.db
    .exec(`INSERT INTO progress (word_id, kind, status, interval_days, due_at)
    SELECT word_id, 'recall', 'learning', 1, ${NOW - DAY} FROM progress`);
  await launch();
  expect([textOf('due-count'), textOf('allowance')]).toEqual([
    '1',
    '20 new words left today',
  ]);
});

test('Word detail shows each card that has begun, and a reset covers them all', async () => {
  await launchKnowing();
  await tap('review-now');
  await rate('good');
  await tap('done', 'tab-topics', 'topic-food', 'word-row');
  expect(textOf('word-card-recall')).toBe('11 Mar 2027 (tomorrow)');
  await tap('reset-word', 'dialog-confirm');
  expect([
    shows('word-card-recall'),
    progressOf('pane', 'recall').due_at,
  ]).toEqual([false, null]);
});

test('an own word is corrected from the back of its card, which is still there afterwards', async () => {
  await launch();
  await createList('Mine', [
    ['gatoo', 'cat'],
    ['cane', 'dog'],
  ]);
  await tap('back', 'study-list', 'card', 'card-details', 'edit-word');
  await type('field-term', 'gatto');
  await tap('save-word', 'back');
  expect(
    ['card-term', 'card-translation', 'session-progress'].map(textOf),
  ).toEqual(['il gatto', 'cat', '0/2']);
  await tap('card-details', 'delete-word', 'dialog-confirm');
  expect(['card-term', 'session-progress'].map(textOf)).toEqual([
    'il cane',
    '0/1',
  ]);
});
