// The one connection and the one queue. expo-sqlite's own transactions do not isolate,
// so a write has the database to itself. Reads share it, and so their trips overlap.
import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {MIGRATIONS, migrationScript} from './migrations';
import {withCachedStatements} from './statements';

export const DATABASE_NAME = 'flashcards.db';

let db;
let lastAlone = Promise.resolve();
let allJobs = lastAlone;

const commitListeners = new Set();
const failureListeners = new Set();

const ignore = () => {};

const subscribeTo = listeners => listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Calls `listener(author)` after each commit, until the returned function is called. */
export const onCommit = subscribeTo(commitListeners);

/** Likewise calls `listener(error)` when any job fails. */
export const onFailure = subscribeTo(failureListeners);

const runAfter = (earlier, job) => {
  const result = earlier.then(job);
  const ended = result.catch(error =>
    failureListeners.forEach(listener => listener(error)),
  );
  allJobs = allJobs.then(() => ended).then(ignore);
  return result;
};

const runAlone = job => {
  const result = runAfter(allJobs, job);
  lastAlone = allJobs;
  return result;
};

const commit = (job, author) =>
  runAlone(async () => {
    const result = await job();
    commitListeners.forEach(listener => listener(author));
    return result;
  });

const inTransaction = async job => {
  await db.script('BEGIN IMMEDIATE');
  try {
    const result = await job(db);
    await db.script('COMMIT');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back already.
    await db.script('ROLLBACK').catch(ignore);
    throw error;
  }
};

export const read = job => runAfter(lastAlone, () => job(db));

/**
 * Runs `job` as one transaction, which is on disk and announced when the promise resolves.
 * An `author` lets a listener tell its own commits from others.
 */
export const write = (job, author) => commit(() => inTransaction(job), author);

/** As `write`, for a job of a single statement, which is a transaction by itself. */
export const writeStatement = (job, author) => commit(() => job(db), author);

/** `onUpgrade` is called before stored data is brought up to this release's format. */
export const openDatabase = onUpgrade =>
  commit(async () => {
    db = withCachedStatements(await openDatabaseAsync(DATABASE_NAME));
    // The browser has no shared memory for a write-ahead log, so it needs the exclusive lock.
    await db.script('PRAGMA locking_mode = EXCLUSIVE');
    const format = await db.json('PRAGMA user_version');
    if (format > MIGRATIONS.length) {
      throw new Error(`Data format ${format} is not known`);
    }
    await db.script(
      `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;
       PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000; PRAGMA journal_size_limit = 4194304`,
    );
    if (format < MIGRATIONS.length) {
      if (format > 0) {
        onUpgrade?.();
      }
      await inTransaction(() => db.script(migrationScript(format)));
    }
  });

/** Puts an empty database in place of one that is damaged. SQLite itself discards the old log. */
export const renewDatabase = async () => {
  await runAlone(async () => {
    // Closing reports the damage once more.
    await db.close().catch(ignore);
    await deleteDatabaseAsync(DATABASE_NAME);
  });
  await openDatabase();
};
