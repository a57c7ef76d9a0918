// A snapshot is a backup that the app keeps for itself. Its name holds all that a list shows.
import {OCCASIONS, surplusOf} from '../../domain/backups';
import {
  readFromVault,
  removeFromVault,
  vaultNames,
  writeToVault,
} from './vault';

const snapshotOf = name => {
  const [occasion, ...numbers] = name.split('_');
  const [serial, madeAt, saves, reviews] = numbers.map(Number);
  return {name, occasion, serial, madeAt, saves, reviews};
};

// The latest first, whatever the clock said.
const loadAll = async () =>
  (await vaultNames())
    .map(snapshotOf)
    .filter(snapshot => snapshot.occasion in OCCASIONS)
    .sort((a, b) => b.serial - a.serial);

/** Those that are kept, the latest first. */
export const loadSnapshots = async () => {
  const all = await loadAll();
  const surplus = surplusOf(all);
  return all.filter(snapshot => !surplus.includes(snapshot));
};

export const saveSnapshot = async (
  occasion,
  {bytes, madeAt, saves, holdings},
) => {
  const [latest] = await loadSnapshots();
  const serial = (latest?.serial ?? 0) + 1;
  const name = [occasion, serial, madeAt, saves, holdings.reviews].join('_');
  await writeToVault(name, bytes);
  return snapshotOf(name);
};

export const readSnapshot = ({name}) => readFromVault(name);

export const removeSnapshots = snapshots =>
  Promise.all(snapshots.map(({name}) => removeFromVault(name)));

export const pruneSnapshots = async isShortOfRoom =>
  removeSnapshots(surplusOf(await loadAll(), isShortOfRoom));

let held;

/** Keeps the latest snapshot in memory too, where clearing the site's data does not reach it. */
export const holdLatest = async () => {
  const [latest] = await loadSnapshots();
  if (latest && latest.name !== held?.name) {
    held = {...latest, bytes: await readSnapshot(latest)};
  }
};

/** Stores that snapshot again, and resolves to it. Resolves to undefined if none is held. */
export const putBackHeld = async () => {
  if (held) {
    await writeToVault(held.name, held.bytes);
  }
  return held;
};
