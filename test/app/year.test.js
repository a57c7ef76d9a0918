// A learner's year on real SQLite. Each day is held to the rules of docs/studying.md,
// worked out here from the stored rows alone.
import fc from 'fast-check';
import {openDatabase} from '../../src/db/connection';
import {storeContent} from '../../src/db/content';
import {loadStats} from '../../src/db/overview';
import {changeProgress} from '../../src/db/progress';
import {loadRoutePlan} from '../../src/store/plans';
import {createSessionStore} from '../../src/store/sessionStore';
import {setKindActive, useSettingsStore} from '../../src/store/settingsStore';
import {loadHome} from '../../src/store/unfinished';
import {NOW} from '../support/app';
import {disk} from '../support/sqlite';

const LIMIT = 5;
const TENSES = ['presente', 'futuro'];
const GROUPS = [['meaning'], ['recall'], TENSES];

const dice = fc.sample(fc.noBias(fc.nat(999)), {seed: 10, numRuns: 50000});
const chance = percent => dice.pop() < percent * 10;

const dateOf = moment => new Date(moment).toLocaleDateString('sv');
const keyOf = ({word_id, kind}) => `${word_id} ${kind}`;
const isOn = kind => useSettingsStore.getState().activeKinds.includes(kind);
const logsToday = () =>
  disk.all('SELECT * FROM review_log WHERE local_date = ?', dateOf(Date.now()));
const begunToday = (logs, kinds) =>
  logs.filter(log => log.prev_status === 'new' && kinds.includes(log.kind))
    .length;

const expected = () => {
  const now = Date.now();
  const logs = logsToday();
  const rows = disk.all('SELECT * FROM progress WHERE due_at IS NOT NULL');
  const begun = new Set(rows.map(keyOf));
  const meanings = rows.filter(row => row.kind === 'meaning');
  const rated = new Set(
    logs.filter(log => log.kind === 'meaning').map(log => log.word_id),
  );
  const midnight = new Date(now).setHours(24, 0, 0, 0);
  const resting = meanings.filter(
    row => row.due_at >= midnight && !rated.has(row.word_id),
  );
  const restingIds = new Set(resting.map(row => row.word_id));
  const ready = resting
    .filter(row => isOn('recall') && row.interval_days >= 3)
    .map(row => keyOf({...row, kind: 'recall'}))
    .filter(key => !begun.has(key));
  return {
    due: rows
      .filter(row => isOn(row.kind) && row.due_at <= now)
      .filter(row => row.kind !== 'recall' || restingIds.has(row.word_id))
      .map(keyOf),
    ready,
    arriving: Math.min(ready.length, LIMIT - begunToday(logs, ['recall'])),
    learning: meanings.filter(row => row.status === 'learning').length,
    mastered: meanings.filter(row => row.status === 'mastered').length,
    allowance: LIMIT - begunToday(logs, ['meaning']),
  };
};

const expectReviewToAgree = async () => {
  const {due, ready, arriving, learning, mastered, allowance} = expected();
  expect(await loadHome(Date.now())).toMatchObject({
    allowance,
    counts: {due: due.length + arriving, learning, mastered},
  });
  const {session} = await loadRoutePlan({scopeId: 'due'}, Date.now());
  const missed = session.steps
    .filter(step => step.action === 'again')
    .map(step => `${step.wordId} ${step.kind}`);
  const queued = session.queue.map(([id, kind]) => `${id} ${kind}`);
  const others = queued.filter(
    key => !due.includes(key) && !missed.includes(key),
  );
  expect(due.filter(key => !queued.includes(key))).toEqual([]);
  expect(others.filter(key => !ready.includes(key))).toEqual([]);
  expect(others).toHaveLength(arriving);
};

const expectTensesLast = ({queue}) =>
  queue.forEach(([id, kind], index) => {
    const later = queue.slice(index + 1).filter(([other]) => other === id);
    if (TENSES.includes(kind)) {
      expect(later.filter(card => !TENSES.includes(card[1]))).toEqual([]);
      if (queue.length > 4 * (later.length + 1)) {
        expect(queue[index + 1]?.[0]).not.toBe(id);
      }
    }
  });

const study = async scopeId => {
  const plan = await loadRoutePlan({scopeId}, Date.now());
  if (plan.rest) {
    return;
  }
  if (plan.session.steps.length === 0) {
    expectTensesLast(plan.session);
  }
  const store = createSessionStore(plan);
  while (store.getState().card && !chance(2)) {
    const {answer, undo} = store.getState();
    jest.setSystemTime(Date.now() + 9000);
    const rating =
      (chance(10) && 'again') ||
      (chance(10) && 'hard') ||
      (chance(25) ? 'easy' : 'good');
    await (chance(5) ? undo() : answer(rating));
    expect(store.getState().failure).toBeNull();
  }
};

const relaunch = async () => {
  await openDatabase();
  await useSettingsStore.getState().load();
};

test('every day of a year keeps the rules of the schedule', async () => {
  await relaunch();
  await storeContent(NOW);
  await useSettingsStore.getState().change('dailyNewLimit', LIMIT);

  for (let day = 0; day < 365; day++) {
    jest.setSystemTime(new Date(2027, 2, 10 + day, 9));
    if (chance(15)) {
      continue;
    }
    for (const kind of ['recall', ...TENSES]) {
      if (chance(isOn(kind) ? 3 : 12)) {
        await setKindActive(kind, !isOn(kind));
      }
    }
    const scopeIds = [
      chance(10) && 'verbs',
      'due',
      chance(12) && 'food.A1',
      ...TENSES.filter(tense => isOn(tense) && chance(4)),
      chance(40) && 'due',
    ];
    for (const scopeId of scopeIds.filter(Boolean)) {
      if (chance(10)) {
        await relaunch();
      }
      await expectReviewToAgree();
      await study(scopeId);
    }

    const logs = logsToday();
    const wordsOf = kind =>
      logs.filter(log => log.kind === kind).map(log => log.word_id);
    expect(
      wordsOf('recall').filter(id => wordsOf('meaning').includes(id)),
    ).toEqual([]);
    expect(logs.filter(log => !isOn(log.kind))).toEqual([]);
    GROUPS.forEach(kinds =>
      expect(begunToday(logs, kinds)).toBeLessThanOrEqual(LIMIT),
    );
    const {reviewsByDate} = await loadStats(Date.now());
    expect(reviewsByDate[dateOf(Date.now())] ?? 0).toBe(logs.length);
    if (logs.length > 0 && chance(3)) {
      const [{word_id: id}] = logs;
      await changeProgress(id, 'reset', Date.now());
      expect(
        disk.all('SELECT * FROM progress WHERE word_id = ? AND due_at', id),
      ).toEqual([]);
    }
  }
  const reviews = disk.all(
    'SELECT kind, count(*) AS count FROM review_log GROUP BY kind',
  );
  expect(reviews.filter(({count}) => count > 100)).toHaveLength(4);
});
