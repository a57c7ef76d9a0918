// SQLite drops a damaged write-ahead log without a word, and a deleted database opens as a new one.
// So the count of saves is copied outside the database, which is then never behind unless it lost some.
import {read} from '../db/connection';
import {countSave, selectSaves} from '../db/saves';
import {readFromVault, writeToVault} from '../services/backups/vault';

const WITNESS = 'saves';

/** The count outside the database. Without one, there is nothing to hold the database to. */
export const loadWitnessed = () =>
  readFromVault(WITNESS).then(
    bytes => Number(String.fromCharCode(...(bytes ?? []))) || 0,
    () => 0,
  );

export const checkSaves = async witnessed => {
  if ((await read(selectSaves)) < (await witnessed)) {
    throw new Error('Saved changes are missing');
  }
};

export const witness = saves =>
  writeToVault(WITNESS, new TextEncoder().encode(String(saves)));

/** Counts a save, in the database first. */
export const recordSave = async (atLeast = 0) =>
  witness(await read(db => countSave(db, atLeast)));
