// A backup holds rows and no SQL. They go into tables that the app's own migrations make.
import {upsertContent} from '../content';
import {migrationScript} from '../migrations';
import {checkNested, faultIn, isFaulty} from './rules';
import {selectTables} from './tables';

// Children first, so that no delete has to cascade.
const SELECT_DROPS = `
  SELECT group_concat(format('DROP %s "%w"', type, name), ';' ORDER BY rowid DESC)
  FROM sqlite_schema WHERE type IN ('table', 'view') AND name NOT LIKE 'sqlite%'`;

const SELECT_TRIGGERS = `
  SELECT json_array(group_concat('DROP TRIGGER ' || name, ';'), group_concat(sql, ';'))
  FROM sqlite_schema WHERE type = 'trigger'`;

/** The statement that inserts a slice of `given`. Its names reach SQL only if `table` has them. */
const insertInto = (table, given) => {
  const names = table.columns.map(column => column.name);
  if (!given?.columns.every(column => names.includes(column))) {
    throw faultIn(table.name);
  }
  return `INSERT INTO ${table.name} (${given.columns})
    WITH given (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
    SELECT ${given.columns.map((_, index) => `cells ->> '$[${index}]'`)} FROM given`;
};

/** As Promise.all, but nothing is left running when it rejects. */
const allDone = async promises => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};

const insertRows = async (db, tables, unpack, onProgress) => {
  const schema = await selectTables(db);
  if (tables.length !== schema.length) {
    throw faultIn('the list of tables');
  }
  const total = tables.flatMap(table => table.parts).length;
  let done = 0;
  for (const table of schema) {
    const given = tables.find(({name}) => name === table.name);
    const insert = insertInto(table, given);
    await db.script(`DELETE FROM ${table.name}`);
    let rows;
    // The database takes one slice while the next is unpacked.
    for (const part of [...given.parts, null]) {
      const [next] = await allDone([
        part && unpack(part),
        rows && db.run(insert, rows),
      ]);
      rows = next;
      onProgress?.(part ? done++ / total : done / total);
    }
  }
};

const checkRows = async db => {
  for (const table of await selectTables(db)) {
    // SQLite has checked the links.
    const faulty = `SELECT 1 FROM ${table.name} WHERE ${isFaulty({...table, links: []})}`;
    if (await db.json(`SELECT EXISTS (${faulty})`)) {
      throw faultIn(table.name);
    }
  }
  await checkNested(db);
};

/**
 * Within the caller's transaction, replaces everything with the `tables` of a backup, brought up
 * to this release's format and words. `unpack(part)` resolves to a slice's rows as JSON text.
 */
export const replaceRows = async (
  db,
  {format, tables, backedUpAt = null},
  {unpack, onProgress, now},
) => {
  const isReporting = await db.json('SELECT monitoring_opt_in FROM settings');
  await db.script(await db.value(SELECT_DROPS));
  await db.script(migrationScript(0, format));
  // What the triggers would add is among the rows already.
  const [dropTriggers, createTriggers] = await db.json(SELECT_TRIGGERS);
  await db.script(dropTriggers);
  await insertRows(db, tables, unpack, onProgress);
  await db.script(createTriggers);
  await db.script(migrationScript(format));
  await checkRows(db);
  await upsertContent(db, now);
  await db.run(
    `UPDATE settings SET monitoring_opt_in = monitoring_opt_in AND ?,
       backed_up_at = coalesce(?, backed_up_at)`,
    isReporting,
    backedUpAt,
  );
};
