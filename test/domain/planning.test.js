import fc from 'fast-check';
import {planPractice, planStudy} from '../../src/domain/planning';
import {sessionOf, toppedUp} from '../../src/domain/session';
import {spaced} from '../../src/domain/spacing';
import {holds} from '../support/seeded';
import {travelTo} from '../support/timeZone';

const at = text => new Date(text).getTime();
const NOW = at('2027-03-10T12:00:00+01:00');

const ids = (prefix, count) =>
  Array.from({length: count}, (_, index) => `${prefix}${index}`);
const cards = (prefix, count, kind = 'meaning', ...more) =>
  ids(prefix, count).map(id => [id, kind, 0, ...more]);
const wordIdsOf = list => list.map(([id]) => id);

const plan = ({limit = 20, started = {}, ...candidates}, now = NOW) =>
  planStudy(
    {due: [], ready: {}, unseen: [], intake: {limit, started}, ...candidates},
    now,
  );

beforeEach(() => travelTo('Europe/Rome'));

test('due cards come longest overdue first and shuffled within a day, then new ones in order', () => {
  const candidates = {
    due: [
      ...cards('today', 12, 'meaning', at('2027-03-10T00:00:00+01:00')),
      ...cards('old', 12, 'meaning', at('2027-03-08T00:00:00+01:00')),
    ],
    unseen: cards('new', 3),
  };
  const order = wordIdsOf(plan(candidates).cards);
  const [old, today] = [order.slice(0, 12), order.slice(12, 24)];
  expect([...old].sort()).toEqual(ids('old', 12).sort());
  expect([...today].sort()).toEqual(ids('today', 12).sort());
  expect(today).not.toEqual(ids('today', 12));
  expect(order.slice(24)).toEqual(ids('new', 3));
  expect(wordIdsOf(plan(candidates, NOW + 60000).cards)).toEqual(order);
  expect(wordIdsOf(plan(candidates, NOW + 86400000).cards)).not.toEqual(order);
});

test.each([
  ['meaning', 50, {}, 20],
  ['meaning', 20, {meaning: 13, recall: 20, futuro: 20}, 7],
  ['meaning', 5, {meaning: 20}, 0],
  ['futuro', 20, {meaning: 20}, 10],
  ['futuro', 20, {presente: 10, futuro: 6}, 4],
])(
  '%s with a limit of %i and %j started gets %i new cards',
  (kind, limit, started, count) => {
    expect(
      plan({unseen: cards('', 50, kind), limit, started}).cards,
    ).toHaveLength(count);
  },
);

test('recall cards arrive within an allowance of their own, and count as neither due nor new words', () => {
  expect(
    plan({
      ready: {recall: cards('', 20, 'recall')},
      started: {meaning: 20, recall: 5},
    }),
  ).toMatchObject({cards: {length: 15}, dueCount: 0, newCount: 0});
});

test('a verb’s tense cards follow its other cards, and stand apart while there are other words', () =>
  holds(
    fc.property(
      fc.uniqueArray(
        fc.tuple(
          fc.constantFrom(...'abcde'),
          fc.constantFrom('meaning', 'presente', 'futuro', 'imperfetto'),
        ),
        {selector: String, maxLength: 14},
      ),
      fc.nat(6),
      (verbs, place) => {
        const given = [...verbs];
        given.splice(place, 0, ...cards('noun', 3));
        const order = spaced(given);
        expect([...order].sort()).toEqual([...given].sort());
        order.forEach(([id, kind], index) => {
          if (kind !== 'meaning') {
            expect(order.slice(index)).not.toContainEqual([id, 'meaning']);
            expect(order[index + 1]?.[0]).not.toBe(id);
          }
        });
      },
    ),
  ));

test('practice draws on words already met before new ones', () => {
  const words = [...ids('new', 30).map(id => ({id})), {id: 'met', isMet: true}];
  const {round} = planPractice(words, 'seed');
  expect(round.map(word => word.id).sort()).toEqual(
    ['met', ...ids('new', 19)].sort(),
  );
});

test('round after round, practice reaches every word before it repeats one', () =>
  holds(
    fc.property(
      fc.array(fc.boolean(), {minLength: 1, maxLength: 70, size: 'max'}),
      fc.string(),
      (met, seed) => {
        const words = met.map((isMet, id) => ({id, isMet}));
        const asked = [];
        while (asked.length < words.length) {
          for (const word of planPractice(words, seed + asked.length).round) {
            word.isPractised = true;
            asked.push(word.id);
          }
        }
        expect(new Set(asked).size).toBe(asked.length);
        expect(planPractice(words, seed)).toMatchObject({
          startsLap: true,
          doneBefore: 0,
        });
      },
    ),
  ));

test('a resumed review takes in due cards, and no more new ones than the allowance has room for', () => {
  const [kept, offered, second] = ['a', 'b', 'c'].map(id => [id, 'recall', 0]);
  const due = ['d', 'meaning', 7];
  const {queue} = toppedUp(sessionOf({cards: [kept]}), {
    cards: [due, offered, second],
    arriving: [offered, second],
  });
  expect(queue).toEqual([kept, due, second]);
});
