import {fireEvent, screen} from '@testing-library/react-native';
import {
  NOW,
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

const FUTURO = {
  io: 'parlerò',
  tu: 'parlerai',
  'lui/lei': 'parlerà',
  noi: 'parleremo',
  voi: 'parlerete',
  loro: 'parleranno',
};

const openTenses = () => tap('tab-topics', 'topic-verbs', 'conjugate');
const asked = () => ['card-term', 'card-person'].map(textOf);

const answer = async text => {
  await type('answer-input', text);
  fireEvent(screen.getByTestId('answer-input'), 'submitEditing');
  await pass(250);
};

test('a tense starts with one tap, and the person that was missed is in tomorrow’s review', async () => {
  await launch();
  await openTenses();
  await tap('tense-futuro');
  const [verb, person] = asked();
  expect([verb, textOf('session-progress')]).toEqual(['parlare', '0/10']);
  await answer('parlavo');
  expect(textOf('answer-verdict')).toBe('Not quite: that is the imperfetto');
  expect(textOf('asked-form')).toBe(person + FUTURO[person]);
  await tap('rate-again');
  await rate('good', 'good', 'good');
  expect(asked()).toEqual([verb, person]);
  await answer(FUTURO[person]);
  await tap('rate-good');
  expect(progressOf('parlare')).toBeUndefined();

  const reviewParlare = async day => {
    jest.setSystemTime(NOW + day * 86400000);
    await launch();
    expect([textOf('due-count'), textOf('in-progress-count')]).toEqual([
      '4',
      '0',
    ]);
    await tap('review-now');
    const persons = {};
    while (shows('card')) {
      Object.assign(persons, Object.fromEntries([asked()]));
      await rate('good');
    }
    return persons.parlare;
  };
  expect(await reviewParlare(1)).toBe(person);
  expect(await reviewParlare(4)).not.toBe(person);
});

test('a tense card shows its tense’s level, and opens its verb at that tense', async () => {
  await launch();
  await openTenses();
  await tap('tense-congiuntivo');
  expect(textOf('card')).toContain('B1');
  await tap('card', 'card-details');
  expect(textOf('about-tense')).toContain('About the congiuntivo');
});

test('a paused tense leaves the reviews and keeps its schedule', async () => {
  await launch();
  await openTenses();
  await tap('tense-presente', 'card-guide');
  expect(shows('tense-use')).toBe(true);
  await tap('back');
  await rate('good');
  await tap('leave', 'reviewing-presente');
  expect(textOf('tense-presente')).toContain('Paused');
  jest.setSystemTime(NOW + 86400000);
  await launch();
  expect(shows('due-count')).toBe(false);
  await openTenses();
  await tap('tense-presente');
  expect([textOf('card-term'), textOf('session-progress')]).toEqual([
    'parlare',
    '0/11',
  ]);
});

test('free practice asks the chosen tenses of the irregular verbs met, and schedules nothing', async () => {
  await launchWithProgress({
    count: 3,
    where: "term IN ('andare', 'parlare', 'potere')",
  });
  await openTenses();
  await tap(
    'free-practice',
    'drill-presente',
    'drill-imperativo',
    'irregularOnly-true',
    'metOnly-true',
    'start-drill',
  );
  expect([textOf('card-term'), textOf('session-progress')]).toEqual([
    'andare',
    '0/1',
  ]);
  expect(textOf('card')).toContain('Imperativo');
  await rate('good');
  expect([disk.count('progress'), disk.count('review_log')]).toEqual([3, 0]);
});

test('free practice of the verbs met says what to do when there are none', async () => {
  await launch();
  await openTenses();
  await tap('free-practice', 'metOnly-true', 'start-drill');
  expect(screen.getByText(/choose the whole topic/)).toBeTruthy();
});
