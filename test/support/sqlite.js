// Real SQLite behind the part of expo-sqlite's async API that the app uses.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const Database = require('better-sqlite3');

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'flashcards-'));

/** The device's storage. `beforeSql` may delay a statement, or throw to make it fail. */
const disk = {
  file: path.join(folder, 'flashcards.db'),
  db: null,
  beforeSql: null,

  close: () => disk.db?.close(),

  erase: () => {
    disk.close();
    disk.beforeSql = null;
    fs.rmSync(folder, {recursive: true, force: true});
  },

  /** Puts a file where the app keeps its database. */
  restore: bytes => {
    fs.mkdirSync(folder, {recursive: true});
    fs.writeFileSync(disk.file, bytes);
  },

  all: (sql, ...params) => disk.db.prepare(sql).all(...params),
  value: (sql, ...params) =>
    disk.db
      .prepare(sql)
      .pluck()
      .get(...params),
  count: table => disk.value(`SELECT count(*) FROM ${table}`),
};

// The driver's errors come from outside Jest's sandbox, so they are made again inside it.
const guarded = async (sql, job) => {
  await disk.beforeSql?.(sql);
  try {
    return job();
  } catch (error) {
    throw new Error(error.message);
  }
};

// better-sqlite3 binds no booleans, takes ?1 only by name, and binds whole numbers as floats.
const bindable = value => {
  const number = typeof value === 'boolean' ? Number(value) : value;
  return Number.isInteger(number) ? BigInt(number) : number;
};

/** `sql` with each ? numbered, and how many places it has. */
const numbered = sql => {
  let places = 0;
  const text = sql.replace(/\?(\d*)/g, (_, digits) => {
    const place = digits ? Number(digits) : places + 1;
    places = Math.max(places, place);
    return `?${place}`;
  });
  return {text, places};
};

const prepare = (db, sql) => {
  const {text, places} = numbered(sql);
  const statement = db.prepare(text);
  // The real drivers refuse a value with no place, and pass over a `$name` with none.
  const byPlace = params => {
    if (params.length > places) {
      throw new Error('column index out of range');
    }
    return Object.fromEntries(
      Object.entries(params).map(([key, value]) => [
        Array.isArray(params) ? Number(key) + 1 : key.slice(1),
        bindable(value),
      ]),
    );
  };
  let cursor;
  return {
    executeAsync: params => guarded(sql, () => statement.run(byPlace(params))),
    executeForRawResultAsync: async params => {
      const own = (cursor = {});
      const readAll = () => {
        if (cursor !== own) {
          throw new Error('The statement has been run again since');
        }
        return statement.raw().all(byPlace(params));
      };
      return {getAllAsync: () => guarded(sql, readAll)};
    },
    finalizeAsync: async () => {},
  };
};

const openFile = () => {
  disk.close();
  fs.mkdirSync(folder, {recursive: true});
  return (disk.db = new Database(disk.file));
};

const openDatabaseAsync = async name => {
  const db = name === ':memory:' ? new Database(name) : openFile();
  db.pragma('foreign_keys = OFF');
  return {
    execAsync: sql => guarded(sql, () => db.exec(sql)),
    closeAsync: async () => db.close(),
    prepareAsync: sql => guarded('', () => prepare(db, sql)),
  };
};

const deleteDatabaseAsync = async () => {
  if (disk.db.open) {
    throw new Error('The database is open');
  }
  fs.rmSync(disk.file);
};

module.exports = {disk, deleteDatabaseAsync, openDatabaseAsync};
