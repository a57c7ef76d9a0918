import {checkNested, faultIn, isFaulty} from './rules';
import {selectHoldings, selectTables} from './tables';

// A few milliseconds of work, which is the longest that a snapshot keeps anything waiting.
const SLICE_ROWS = 1000;

/** The next slice of a table: its `rows` as JSON text, and the key of its `last` if more may follow. */
const selectSlice = async (db, table, after = []) => {
  const {name, order, columns} = table;
  const rest = `FROM ${name}
    WHERE ${after.length > 0 ? `(${order}) > (${order.map(() => '?')})` : 'true'} ORDER BY ${order}`;
  const [rows, last] = await Promise.all([
    db.value(
      `SELECT iif(count(*) FILTER (WHERE ${isFaulty(table)}), NULL,
         json_group_array(json_array(${columns.map(column => column.name)})))
       FROM (SELECT * ${rest} LIMIT ${SLICE_ROWS})`,
      ...after,
    ),
    db.json(
      `SELECT json_array(${order}) ${rest} LIMIT 1 OFFSET ${SLICE_ROWS - 1}`,
      ...after,
    ),
  ]);
  if (rows === null) {
    throw faultIn(name);
  }
  return {rows, last};
};

/**
 * Reads and checks every row, and hands each slice to `pack(rows)`. `inTurn(job)` runs `job(db)`,
 * and must see to it that nothing is written from the first job to the last.
 * Resolves to {format, holdings, tables: [{name, columns, parts}]}, with what `pack` gave as `parts`.
 */
export const readRows = async (inTurn, pack, onProgress) => {
  const [format, holdings, schema] = await inTurn(async db => [
    await db.json('PRAGMA user_version'),
    await selectHoldings(db),
    await selectTables(db),
  ]);
  await inTurn(checkNested);
  const expected =
    schema.length + (holdings.reviews + 2 * holdings.words) / SLICE_ROWS;
  let done = 0;
  const tables = [];
  for (const table of schema) {
    const parts = [];
    let slice = await inTurn(db => selectSlice(db, table));
    while (slice) {
      const {rows, last} = slice;
      // The database reads one slice while the one before is packed.
      const [next, part] = await Promise.all([
        last && inTurn(db => selectSlice(db, table, last)),
        pack(rows),
      ]);
      parts.push(part);
      slice = next;
      onProgress?.(Math.min(1, ++done / expected));
    }
    const columns = table.columns.map(column => column.name);
    tables.push({name: table.name, columns, parts});
  }
  return {format, holdings, tables};
};
