// Backups below the interface: random collections, and files that were made to mislead.
import fc from 'fast-check';
import {openDatabase, read} from '../../src/db/connection';
import {storeContent} from '../../src/db/content';
import {createList} from '../../src/db/lists';
import {saveSetting} from '../../src/db/settings';
import {saveFavorite} from '../../src/db/words';
import {KINDS} from '../../src/domain/cards';
import {RATINGS} from '../../src/domain/scheduler';
import {wordSchema} from '../../src/domain/validation';
import {
  decodeBackup,
  encodeBackup,
  packPart,
  unpackPart,
} from '../../src/services/backups/backupFile';
import {makeBackup, restore} from '../../src/store/backups';
import {loadRoutePlan} from '../../src/store/plans';
import {createSessionStore} from '../../src/store/sessionStore';
import {useSettingsStore} from '../../src/store/settingsStore';
import {NOW} from '../support/app';
import {everything, readFixture} from '../support/backups';
import {holds} from '../support/seeded';
import {disk} from '../support/sqlite';

const HOUR = 3600000;

const openNew = async () => {
  disk.erase();
  await openDatabase();
  await storeContent(NOW);
};

const restoreFile = async bytes => restore(await decodeBackup(bytes), () => {});

const text = fc.oneof(
  fc.string({unit: 'grapheme', minLength: 1}),
  fc.constantFrom('007', '1e3', 'null', '["a"]', '"\\', "'); DROP TABLE word"),
);
const word = fc
  .record({term: text, translation: text})
  .map(typed => wordSchema(new Set()).safeParse(typed).data)
  .filter(Boolean);

const collection = fc.record({
  lists: fc.array(
    fc.uniqueArray(word, {selector: each => each.term.toLowerCase()}),
    {maxLength: 3},
  ),
  // On either side of the size of a slice.
  bulk: fc.constantFrom(0, 999, 1000, 1001, 2000),
  sittings: fc.array(
    fc.record({
      scope: fc.nat(),
      hoursLater: fc.nat(100),
      actions: fc.array(fc.constantFrom(...RATINGS, 'markMastered', 'undo')),
      isPractice: fc.boolean(),
    }),
    {maxLength: 6},
  ),
  settings: fc.record({
    theme: fc.constantFrom('light', 'dark'),
    speechRate: fc.integer({min: 5, max: 15}).map(tenths => tenths / 10),
    levelFilter: fc.constantFrom(null, 'B1'),
    activeKinds: fc.constant(Object.keys(KINDS)),
  }),
});

const build = async ({lists, bulk, sittings, settings}) => {
  for (const setting of Object.entries(settings)) {
    await saveSetting(...setting);
  }
  await useSettingsStore.getState().load();
  const scopeIds = ['due', 'food', 'futuro'];
  for (const words of lists) {
    const list = {name: words[0]?.term ?? 'Empty', level: null, origin: 'user'};
    scopeIds.push(await createList({...list, words}, NOW));
  }
  disk.db.exec(`
    INSERT INTO review_log (id, word_id, rating, reviewed_at, local_date, prev_status, new_status)
    SELECT w.id || t.id, w.id, 'hard', ${NOW}, date('2026-01-01', w.position || ' days'), 'new', 'learning'
    FROM word w CROSS JOIN (SELECT id FROM topic LIMIT 7) t LIMIT ${bulk}`);
  for (const {scope, hoursLater, actions, isPractice} of sittings) {
    jest.setSystemTime(Date.now() + hoursLater * HOUR);
    const scopeId = scopeIds[scope % scopeIds.length];
    const practice = isPractice && scopeId !== 'due';
    const {getState} = createSessionStore(
      await loadRoutePlan({scopeId, practice}, Date.now()),
    );
    for (const action of actions) {
      const {card, undo, answer} = getState();
      if (card) {
        await saveFavorite(card.word.id, action === 'hard');
        await (action === 'undo' ? undo() : answer(action));
      }
    }
    expect(getState().failure).toBeNull();
  }
};

test('backup then restore gives the same data', () =>
  holds(
    fc.asyncProperty(collection, async given => {
      await openNew();
      await build(given);
      const before = everything();
      const {bytes} = await makeBackup(read);
      await openNew();
      await restoreFile(bytes);
      expect(everything()).toBe(before);
    }),
    10,
  ));

describe('a file with a right checksum is still refused, and changes nothing', () => {
  const tableOf = (backup, name) =>
    backup.tables.find(table => table.name === name);

  const withRows = (name, change) => async backup => {
    const table = tableOf(backup, name);
    const rows = JSON.parse(await unpackPart(table.parts[0]));
    table.parts[0] = await packPart(JSON.stringify(change(rows, table)));
  };

  const withValue = (name, column, value) => [
    `${name}.${column} is ${String(JSON.stringify(value)).slice(0, 40)}`,
    withRows(name, (rows, {columns}) => {
      rows.at(-1)[columns.indexOf(column)] = value;
      return rows;
    }),
  ];

  const MISLEADING = [
    withValue('word', 'term', 'x'.repeat(121)),
    withValue('word', 'id', null),
    withValue('word', 'list_id', 'no such list'),
    withValue('progress', 'ease', 'high'),
    withValue('progress', 'interval_days', -1),
    withValue('progress', 'due_at', 9e15),
    withValue('progress', 'kind', 'constructor'),
    withValue('review_log', 'local_date', 'yesterday'),
    withValue('review_log', 'rating', 'superb'),
    [
      'a session rates cards that it does not hold',
      async backup => {
        await withValue('session', 'cards', '[]')[1](backup);
        await withRows('session_step', rows => rows.slice(0, 2))(backup);
      },
    ],
    withValue('session', 'cards', '[7]'),
    withValue('session_step', 'step', '{"action":"good"}'),
    withValue('session_step', 'step', '{'),
    withValue('settings', 'active_kinds', '{}'),
    withValue('settings', 'drill', '{"tenses":["klingon"]}'),
    withValue('settings', 'translation_lang', '../x'),
    ['there are no settings', withRows('settings', () => [])],
    ['a row comes twice', withRows('progress', rows => [...rows, rows[0]])],
    ['a table is missing', backup => backup.tables.pop()],
    [
      'a table is not ours',
      backup => (tableOf(backup, 'studied').name = 'sqlite_schema'),
    ],
    [
      'a column’s name is SQL',
      backup => (tableOf(backup, 'studied').columns[1] = 'studied_at) --'),
    ],
    [
      'it gives words details of its own',
      backup => tableOf(backup, 'word').columns.push('details'),
    ],
    [
      'a part unpacks to more than it says',
      backup => (tableOf(backup, 'word').parts[0].size = 10),
    ],
    [
      'a part says that it is huge',
      backup => (tableOf(backup, 'word').parts[0].size = 2 ** 31),
    ],
  ];

  test.each(MISLEADING)('when %s', async (_, mislead) => {
    await openDatabase();
    const before = everything();
    const backup = await decodeBackup(readFixture('format-2.flashcards'));
    await mislead(backup);
    await expect(restoreFile(await encodeBackup(backup))).rejects.toThrow(
      'This backup is damaged',
    );
    expect(everything()).toBe(before);
  });
});
