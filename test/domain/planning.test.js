import {
  planPractice,
  planStudy,
  remainingAllowance,
} from '../../src/domain/planning';

const word = (id, level, dueAt = null) => ({id, level, dueAt});
const idsOf = words => words.map(({id}) => id);
const newWords = count =>
  Array.from({length: count}, (_, id) => word(id, 'A1'));

test('due words come longest overdue first, then new ones by level and file order', () => {
  const plan = planStudy(
    [
      word('b1', 'B1'),
      word('now', 'A1', 100),
      word('a2', 'A2'),
      word('later', 'A1', 101),
      word('a1', 'A1'),
      word('old', 'B1', 5),
      word('a1 too', 'A1'),
    ],
    20,
    100,
  );
  expect(idsOf(plan.words)).toEqual(['old', 'now', 'a1', 'a1 too', 'a2', 'b1']);
  expect(plan).toMatchObject({dueCount: 2, newCount: 4, nextDueAt: 101});
});

test.each([
  [50, 0, 20],
  [20, 13, 7],
  [5, 20, 0],
])(
  'a limit of %i with %i started lets in %i new words',
  (limit, startedToday, expected) => {
    expect(
      planStudy(newWords(60), remainingAllowance(limit, startedToday), 0).words,
    ).toHaveLength(expected);
  },
);

test('practice draws on words already met before new ones', () => {
  const round = idsOf(
    planPractice([...newWords(30), word('met', 'B1', 999)], Math.random),
  );
  expect(round).toEqual(['met', ...idsOf(newWords(19))]);
});
