import fc from 'fast-check';
import {openDatabase, read, write} from '../../src/db/connection';
import {holds} from '../support/seeded';
import {disk} from '../support/sqlite';

const LIMIT = 'SELECT daily_new_limit FROM settings';

const setLimit = (db, limit) =>
  db.run('UPDATE settings SET daily_new_limit = ?', limit);

const job = fc.record({
  kind: fc.constantFrom('read', 'write', 'failing write'),
  limit: fc.integer({min: 6, max: 50}),
});

test('however slow each statement is, a read sees just the writes before it', async () => {
  await openDatabase();
  const property = async (jobs, delays) => {
    disk.beforeSql = async () => {
      for (let ticks = delays.next().value; ticks > 0; ticks--) {
        await null;
      }
    };
    let stored = disk.value(LIMIT);
    const checks = jobs.map(({kind, limit}) => {
      if (kind === 'read') {
        const twice = read(async db => [
          await db.value(LIMIT),
          await db.value(LIMIT),
        ]);
        return expect(twice).resolves.toEqual([stored, stored]);
      }
      const writing = write(async db => {
        await setLimit(db, 5);
        await setLimit(db, kind === 'write' ? limit : 0);
      });
      stored = kind === 'write' ? limit : stored;
      return kind === 'write'
        ? writing
        : expect(writing).rejects.toThrow('CHECK');
    });
    await Promise.all(checks);
  };
  await holds(
    fc.asyncProperty(fc.array(job), fc.infiniteStream(fc.nat(30)), property),
  );
});

test('reads of one statement at once each get their own answer', async () => {
  await openDatabase();
  const echo = value => read(db => db.value('SELECT ?', value));
  expect(await Promise.all([1, 2, 3].map(echo))).toEqual([1, 2, 3]);
});
