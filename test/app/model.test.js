// Random study against a simple model: a mutable queue, and whole copies of the state for undo.
import fc from 'fast-check';
import {openDatabase} from '../../src/db/connection';
import {createList} from '../../src/db/lists';
import {loadStats} from '../../src/db/overview';
import {loadWord} from '../../src/db/progress';
import {saveSetting} from '../../src/db/settings';
import {loadWords} from '../../src/db/words';
import {NEW_PROGRESS, RATINGS, progressAfter} from '../../src/domain/scheduler';
import {listScope} from '../../src/domain/scopes';
import {positionOf} from '../../src/domain/session';
import {loadPlan} from '../../src/store/plans';
import {createSessionStore} from '../../src/store/sessionStore';
import {loadHome} from '../../src/store/unfinished';
import {useSettingsStore} from '../../src/store/settingsStore';
import {NOW} from '../support/app';
import {holds} from '../support/seeded';
import {disk} from '../support/sqlite';

const LIMIT = 5;
const HOUR = 3600000;

const today = () => new Date().toLocaleDateString('sv');
const copy = value => JSON.parse(JSON.stringify(value));
let sessionStore;
const store = () => sessionStore.getState();
const queuedIds = () => store().session.queue.map(([wordId]) => wordId);

const createModel = ids => {
  const model = {
    state: {
      progress: Object.fromEntries(ids.map(id => [id, NEW_PROGRESS])),
      logs: [],
      session: null,
    },
    history: [],
    allowance: () =>
      Math.max(
        0,
        LIMIT -
          model.state.logs.filter(log => log.date === today() && log.wasNew)
            .length,
      ),
    isNew: id => model.state.progress[id].status === 'new',
    isMisdated: id => {
      const {dueAt, intervalDays} = model.state.progress[id];
      return dueAt > Date.now() + (intervalDays + 2) * 24 * HOUR;
    },
    dueAt: id =>
      model.isMisdated(id) ? Date.now() : model.state.progress[id].dueAt,
    due: () =>
      ids.filter(id => !model.isNew(id) && model.dueAt(id) <= Date.now()),
    // Within a day the order is the app's own shuffle.
    start: shuffled => {
      const dayOf = id => new Date(model.dueAt(id)).setHours(0, 0, 0, 0);
      const queue = [
        ...model
          .due()
          .sort(
            (a, b) =>
              dayOf(a) - dayOf(b) || shuffled.indexOf(a) - shuffled.indexOf(b),
          ),
        ...ids.filter(model.isNew).slice(0, model.allowance()),
      ];
      model.state.session =
        queue.length > 0 ? {queue, passed: 0, date: null} : null;
      model.history = [];
    },
    answer: action => {
      model.history.push(copy(model.state));
      const {progress, logs, session} = model.state;
      const id = session.queue.shift();
      if (RATINGS.includes(action)) {
        logs.push({id, rating: action, date: today(), wasNew: model.isNew(id)});
      }
      progress[id] = progressAfter(progress[id], action, Date.now());
      session.date = today();
      if (action === 'again') {
        session.queue.splice(3, 0, id);
      } else {
        session.passed += 1;
      }
      model.save();
    },
    undo: () => {
      if (model.history.length > 0) {
        model.state = model.history.pop();
        model.save();
      }
    },
    // What a relaunch finds: the session as its last answer or undo left it.
    saved: null,
    save: () => {
      model.saved = copy({
        session: model.state.session,
        history: model.history,
      });
    },
    resume: () => {
      const {session, history} = copy(model.saved ?? {});
      if (session?.date !== today()) {
        return false;
      }
      const over = session.queue.filter(model.isNew).slice(model.allowance());
      session.queue = session.queue.filter(id => !over.includes(id));
      model.state.session = session;
      model.history = over.length > 0 ? [] : history;
      return session.queue.length > 0;
    },
  };
  return model;
};

const expectAgreement = async ({
  state: {progress, logs, session},
  due,
  allowance,
}) => {
  for (const id of Object.keys(progress)) {
    const {schedules} = await loadWord(id, Date.now());
    expect({...schedules.meaning, revision: 0}).toEqual(progress[id]);
  }
  const inOrder = rows =>
    rows.map(({id, rating, date}) => `${id} ${rating} ${date}`).sort();
  expect(
    inOrder(
      disk.all(
        'SELECT word_id AS id, rating, local_date AS date FROM review_log',
      ),
    ),
  ).toEqual(inOrder(logs));
  const withStatus = status =>
    Object.values(progress).filter(word => word.status === status).length;
  expect(await loadHome(Date.now())).toMatchObject({
    allowance: allowance(),
    counts: {
      due: due().length,
      learning: withStatus('learning'),
      mastered: withStatus('mastered'),
    },
  });
  const {reviewsByDate} = await loadStats(Date.now());
  expect(
    Object.entries(reviewsByDate).flatMap(([date, count]) =>
      Array(count).fill(date),
    ),
  ).toEqual(logs.map(log => log.date).sort());
  if (session) {
    const {queue, passed} = session;
    expect(queuedIds()).toEqual(queue);
    expect(positionOf(store().session)).toEqual({
      passed,
      total: passed + queue.length,
    });
    expect(store().card?.word.id).toBe(queue[0]);
  }
};

const anyEvent = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.constantFrom(...RATINGS, 'markMastered', 'markLearning'),
  },
  {weight: 3, arbitrary: fc.constant('undo')},
  {weight: 2, arbitrary: fc.constant('relaunch')},
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      HOUR / 5,
      13 * HOUR,
      24 * HOUR,
      500 * HOUR,
      -24 * HOUR,
    ),
  },
);

const run = async events => {
  disk.erase();
  jest.setSystemTime(NOW);
  await openDatabase();
  await saveSetting('dailyNewLimit', LIMIT);
  await useSettingsStore.getState().load();
  const words = [...'abcdefghijkl'].map(term => ({term, translation: term}));
  const scope = listScope({
    id: await createList(
      {name: 'All', level: null, origin: 'user', words},
      NOW,
    ),
  });
  const model = createModel((await loadWords(scope)).map(word => word.id));
  const start = async () => {
    const resumes = model.resume();
    const {unfinished} = await loadHome(Date.now());
    expect(Boolean(unfinished)).toBe(resumes);
    sessionStore = createSessionStore(await loadPlan(scope, Date.now()));
    expect(store().session.savedSteps > 0).toBe(resumes);
    if (!resumes) {
      model.start(queuedIds());
    }
    expect(Boolean(store().session.practice)).toBe(!model.state.session);
  };

  await start();
  for (const event of events) {
    const {session} = model.state;
    if (typeof event === 'number') {
      jest.setSystemTime(Date.now() + event);
    } else if (event === 'undo') {
      model.undo();
      await store().undo();
    } else if (event === 'relaunch' || !session?.queue.length) {
      await openDatabase();
      await start();
    } else {
      model.answer(event);
      await store().answer(event);
    }
    await expectAgreement(model);
  }
};

test('the database, the queue and the counts agree with the model', () =>
  holds(
    fc.asyncProperty(
      fc.array(anyEvent, {minLength: 20, maxLength: 70, size: 'max'}),
      run,
    ),
    40,
  ));
