import fc from 'fast-check';
import {
  NEW_PROGRESS,
  RATINGS,
  intervalLabel,
  progressAfter,
} from '../../src/domain/scheduler';
import {holds} from '../support/seeded';
import {travelTo} from '../support/timeZone';

const at = text => new Date(text).getTime();
const NOW = at('2027-03-10T12:00:00+01:00');

const after = (actions, start = NEW_PROGRESS) =>
  actions.reduce(
    (progress, action) => progressAfter(progress, action, NOW),
    start,
  );
const times = (count, rating) => Array(count).fill(rating);
const reviewed = fields => ({
  ...NEW_PROGRESS,
  status: 'learning',
  reps: 3,
  ...fields,
});

beforeEach(() => travelTo('Europe/Rome'));

test.each([
  [times(6, 'good'), [1, 3, 8, 20, 50, 125]],
  [times(4, 'easy'), [1, 4, 14, 53]],
  [
    ['good', 'hard', 'good', 'good'],
    [1, 1, 2, 5],
  ],
  [
    [...times(4, 'good'), 'again', 'good', 'good'],
    [1, 3, 8, 20, 0, 1, 3],
  ],
  [
    [...times(7, 'hard'), ...times(3, 'good')],
    [1, 1, 1, 1, 1, 1, 1, 2, 3, 4],
  ],
])('%j gives intervals %j', (ratings, intervals) => {
  expect(
    ratings.map((_, last) => after(ratings.slice(0, last + 1)).intervalDays),
  ).toEqual(intervals);
});

test('halves round up where floats would round down', () => {
  expect(
    after(['good'], reviewed({intervalDays: 30, ease: 2.05})).intervalDays,
  ).toBe(62);
});

test('Again lapses the word for 10 minutes and leaves its ease', () => {
  expect(
    after(
      ['again'],
      reviewed({status: 'mastered', intervalDays: 40, ease: 2.2}),
    ),
  ).toMatchObject({
    status: 'learning',
    reps: 0,
    lapses: 1,
    intervalDays: 0,
    ease: 2.2,
    dueAt: NOW + 600000,
  });
});

test('intervals stop at 36,500 days', () => {
  expect(after(times(30, 'easy')).intervalDays).toBe(36500);
});

test('Mark mastered schedules the word, and the next rating clears the mark', () => {
  const marked = after(['markMastered']);
  expect(marked).toMatchObject({
    status: 'mastered',
    manualStatus: true,
    intervalDays: 21,
    reps: 2,
    reviewCount: 0,
    dueAt: at('2027-03-31T00:00:00+02:00'),
  });
  expect(after(['good'], marked)).toMatchObject({
    manualStatus: false,
    intervalDays: 53,
  });
  expect(
    after(['markMastered'], reviewed({intervalDays: 50})).intervalDays,
  ).toBe(50);
});

test('Mark learning is due tomorrow, and restarts only a mastered word', () => {
  const marked = {
    status: 'learning',
    manualStatus: true,
    lapses: 0,
    dueAt: at('2027-03-11T00:00:00+01:00'),
  };
  expect(after(['markMastered', 'markLearning'])).toMatchObject({
    ...marked,
    intervalDays: 0,
    reps: 0,
  });
  expect(after(['good', 'good', 'markLearning'])).toMatchObject({
    ...marked,
    intervalDays: 3,
    reps: 2,
  });
});

test.each([
  ['Europe/Rome', '2027-03-28T00:30:00+01:00', '2027-03-29T00:00:00+02:00'],
  ['Europe/Rome', '2027-03-27T23:30:00+01:00', '2027-03-28T00:00:00+01:00'],
  ['Europe/Rome', '2027-10-31T12:00:00+01:00', '2027-11-01T00:00:00+01:00'],
  ['Europe/Rome', '2027-10-31T00:30:00+02:00', '2027-11-01T00:00:00+01:00'],
  // Santiago's clocks skip midnight itself on 5 September.
  [
    'America/Santiago',
    '2027-09-05T12:00:00-03:00',
    '2027-09-06T00:00:00-03:00',
  ],
])('in %s, Good on a new word at %s is due at %s', (zone, now, due) => {
  travelTo(zone);
  expect(progressAfter(NEW_PROGRESS, 'good', at(now)).dueAt).toBe(at(due));
});

describe('after any ratings and marks', () => {
  const anyProgress = fc
    .array(
      fc.constantFrom(...RATINGS, ...RATINGS, 'markMastered', 'markLearning'),
      {maxLength: 40, size: 'max'},
    )
    .map(actions => after(actions));
  const always = check => holds(fc.property(anyProgress, check));

  test('Hard ≤ Good ≤ Easy', () =>
    always(progress => {
      const [hard, good, easy] = ['hard', 'good', 'easy'].map(
        rating => after([rating], progress).intervalDays,
      );
      expect(hard).toBeLessThanOrEqual(good);
      expect(good).toBeLessThanOrEqual(easy);
    }));

  test('a button’s label is the stored result', () =>
    always(progress =>
      RATINGS.forEach(rating => {
        const [amount, unit] = intervalLabel(progress, rating)
          .replace(',', '')
          .split(' ');
        const promised =
          unit === 'min'
            ? NOW + amount * 60000
            : +new Date(2027, 2, 10 + Number(amount));
        expect(after([rating], progress).dueAt).toBe(promised);
      }),
    ));

  test('ease is never under 1.3', () =>
    always(progress => {
      expect(after(['hard'], progress).ease).toBeGreaterThanOrEqual(1.3);
    }));

  test('Good leads to mastered in the end', () =>
    always(progress => {
      expect(after(times(14, 'good'), progress).status).toBe('mastered');
    }));
});
