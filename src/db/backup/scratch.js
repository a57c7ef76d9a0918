import {openDatabaseAsync} from 'expo-sqlite';
import {migrationScript} from '../migrations';
import {withCachedStatements} from '../statements';

/** Runs `job(db)` on a new database in memory, which is then thrown away. */
export const inScratchDatabase = async job => {
  const db = withCachedStatements(await openDatabaseAsync(':memory:'));
  try {
    await db.script(
      `PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; BEGIN; ${migrationScript(0)}`,
    );
    await job(db);
    await db.script('COMMIT');
  } finally {
    await db.close();
  }
};
