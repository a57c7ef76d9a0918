// The database counts its saves in the header's application id, which nothing else uses.
// That is no part of the learner's data, so it is in no backup and is not announced.

export const selectSaves = db => db.json('PRAGMA application_id');

/** Counts one more than the database has, and than `atLeast`. Resolves to the new count. */
export const countSave = async (db, atLeast) => {
  const saves = Math.max(await selectSaves(db), atLeast) + 1;
  await db.script(`PRAGMA application_id = ${saves}`);
  return saves;
};
