import fc from 'fast-check';
import {axisTicks, recentDays, streakOf} from '../../src/domain/activity';
import {describeDue, localDate} from '../../src/domain/days';
import {holds} from '../support/seeded';
import {travelTo} from '../support/timeZone';

const NOW = new Date('2027-03-29T22:00:00+01:00').getTime();
const inMarch = days =>
  Object.fromEntries(days.map(day => [`2027-03-${day}`, 1]));

beforeEach(() => travelTo('Europe/London'));

test.each([
  ['ending today, over a clock change', [27, 28, 29], 3],
  ['ending yesterday', [26, 27, 28], 3],
  ['that ended two days ago', [26, 27], 0],
  ['after a gap', [25, 26, 28, 29], 2],
  ['made in Sydney, where it is tomorrow', [28, 29, 30], 3],
])('a streak %s', (_, days, expected) => {
  expect(streakOf(inMarch(days), NOW)).toBe(expected);
});

test('a flight west over the date line can skip a date, which breaks the streak', () => {
  const studyIn = (zone, time) => {
    travelTo(zone);
    return [localDate(Date.parse(time)), 1];
  };
  const landing = '2027-03-29T07:00+13:00';
  const reviews = Object.fromEntries([
    studyIn('America/Los_Angeles', '2027-03-27T21:00-07:00'),
    studyIn('Pacific/Auckland', landing),
  ]);
  expect(reviews).toEqual(inMarch([27, 29]));
  expect(streakOf(reviews, Date.parse(landing))).toBe(1);
});

test('a streak is as many days as can be counted back', () =>
  holds(
    fc.property(
      fc.uniqueArray(fc.integer({min: 10, max: 28}), {maxLength: 19}),
      days => {
        let day = 28;
        while (days.includes(day)) {
          day -= 1;
        }
        expect(streakOf(inMarch(days), NOW)).toBe(28 - day);
      },
    ),
  ));

test('recent days end today and include days off', () => {
  expect(recentDays(inMarch([20, 27, 29]), 3, NOW)).toEqual([
    {date: '2027-03-27', reviews: 1},
    {date: '2027-03-28', reviews: 0},
    {date: '2027-03-29', reviews: 1},
  ]);
});

test.each([
  ['2027-03-29T22:00', '2027-03-29T21:00', 'now'],
  ['2027-03-29T22:00', '2027-03-29T22:10', 'in 10 min'],
  ['2027-03-29T23:55', '2027-03-30T00:05', 'in 10 min'],
  ['2027-03-29T22:00', '2027-03-30T00:00', 'tomorrow'],
  ['2027-03-29T23:55', '2027-03-30T00:00', 'tomorrow'],
  ['2027-03-27T12:00', '2027-03-29T00:00', 'in 2 days'],
  ['2027-10-30T12:00', '2027-11-01T00:00', 'in 2 days'],
  ['2027-03-29T22:00', '2027-06-01T00:00', 'on 1 Jun 2027'],
])('at %s, %s is "%s"', (now, dueAt, expected) => {
  expect(describeDue(+new Date(dueAt), +new Date(now))).toBe(expected);
});

test.each([
  [0, [0, 1]],
  [5, [0, 2, 4, 6]],
  [300, [0, 100, 200, 300]],
  [301, [0, 200, 400]],
])('the axis for %i reviews is %j', (most, ticks) => {
  expect(axisTicks(most)).toEqual(ticks);
});

test('the axis has two to four whole figures, and only its last reaches the best day', () => {
  holds(
    fc.property(fc.integer({min: 1, max: 20000}), most => {
      const ticks = axisTicks(most);
      expect([2, 3, 4]).toContain(ticks.length);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(ticks.filter(tick => tick >= most)).toEqual([ticks.at(-1)]);
    }),
  );
});
