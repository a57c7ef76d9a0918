import {openDatabaseAsync} from 'expo-sqlite';
import {migrationScript} from '../migrations';

/** Runs `job(db)` on a new database in memory, which is then thrown away. */
export const inScratchDatabase = async job => {
  const sqlite = await openDatabaseAsync(':memory:');
  const value = async (sql, ...params) =>
    Object.values((await sqlite.getFirstAsync(sql, params)) ?? {})[0] ?? null;
  try {
    await sqlite.execAsync(
      `PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; BEGIN; ${migrationScript(0)}`,
    );
    await job({
      script: sql => sqlite.execAsync(sql),
      run: value,
      value,
      json: async (...query) => JSON.parse(await value(...query)),
    });
    await sqlite.execAsync('COMMIT');
  } finally {
    await sqlite.closeAsync();
  }
};
