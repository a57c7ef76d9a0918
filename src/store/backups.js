// Backing up, and the two changes that replace everything. `onProgress` is given a share from 0 to 1.
import {readRows} from '../db/backup/readRows';
import {replaceRows} from '../db/backup/replaceRows';
import {inScratchDatabase} from '../db/backup/scratch';
import {selectHoldings, selectIsEmpty} from '../db/backup/tables';
import {read, write} from '../db/connection';
import {clearAllProgress} from '../db/progress';
import {selectSaves} from '../db/saves';
import {RefusedBackup, backupName} from '../domain/backups';
import {causeOf} from '../domain/failures';
import {
  checkSize,
  decodeBackup,
  encodeBackup,
  packPart,
  unpackPart,
} from '../services/backups/backupFile';
import {
  pruneSnapshots,
  readSnapshot,
  removeSnapshots,
  saveSnapshot,
} from '../services/backups/snapshots';
import {pickFile} from '../services/files/pickFile';
import {shareFile} from '../services/files/shareFile';
import {useSettingsStore} from './settingsStore';

// How much of a restore's time goes to keeping what it replaces.
const KEEPING_SHARE = 0.3;

/** Resolves to {bytes, madeAt, saves, holdings}. See `readRows` for `inTurn`. */
export const makeBackup = async (inTurn, onProgress) => {
  const madeAt = Date.now();
  const backup = {madeAt, ...(await readRows(inTurn, packPart, onProgress))};
  const saves = await inTurn(selectSaves);
  return {
    bytes: await encodeBackup(backup),
    madeAt,
    saves,
    holdings: backup.holdings,
  };
};

let backupsUnderWay = 0;

export const isBackingUp = () => backupsUnderWay > 0;

export const backUp = async onProgress => {
  backupsUnderWay += 1;
  const {bytes, madeAt} = await read(db =>
    makeBackup(job => job(db), onProgress),
  ).finally(() => (backupsUnderWay -= 1));
  await shareFile({
    name: backupName(madeAt),
    mimeType: 'application/octet-stream',
    bytes,
  });
  await useSettingsStore.getState().change('backedUpAt', madeAt);
};

/** The backup in a file that the learner picks, or null. */
export const pickBackup = async () => {
  const file = await pickFile();
  try {
    checkSize(file?.size);
    const backup = file && (await decodeBackup(await file.readBytes()));
    return backup && {...backup, backedUpAt: backup.madeAt};
  } finally {
    file?.release();
  }
};

export const openSnapshot = async snapshot =>
  decodeBackup(await readSnapshot(snapshot));

/** What a restore would replace, or null where that is nothing. */
export const loadHoldings = () =>
  read(async db => ((await selectIsEmpty(db)) ? null : selectHoldings(db)));

/** Runs `change(db)` as one transaction, once a snapshot holds what was there before. */
const writeKeeping = async (occasion, change, onProgress) => {
  const kept = [];
  try {
    await write(async db => {
      if (!(await selectIsEmpty(db))) {
        const before = await makeBackup(job => job(db), onProgress);
        kept.push(await saveSnapshot(occasion, before));
      }
      await change(db);
    });
  } catch (error) {
    await removeSnapshots(kept);
    throw error;
  }
  // Only now, since the oldest may be the one that is being restored. The change stands
  // whatever becomes of this, and the next snapshot prunes again.
  await pruneSnapshots().catch(() => {});
};

export const resetAllProgress = onProgress =>
  writeKeeping('reset', clearAllProgress, onProgress);

// SQLite refuses a bad row in many wordings, so what the device did not cause is the backup's fault.
const blameBackup = error => {
  const isOfDevice =
    ['full', 'refused', 'download'].includes(causeOf(error)) ||
    /out of memory|disk image/.test(String(error));
  throw isOfDevice ? error : new RefusedBackup('damaged');
};

const replaceWith = (backup, onProgress) => db =>
  replaceRows(db, backup, {
    unpack: unpackPart,
    now: Date.now(),
    onProgress,
  }).catch(blameBackup);

/** Refuses a backup just as `restore` would, without touching the database. */
export const checkBackup = (backup, onProgress) =>
  inScratchDatabase(replaceWith(backup, onProgress));

export const restore = async (backup, onProgress) => {
  await writeKeeping(
    'restore',
    replaceWith(backup, share =>
      onProgress(KEEPING_SHARE + share * (1 - KEEPING_SHARE)),
    ),
    share => onProgress(share * KEEPING_SHARE),
  );
  await useSettingsStore.getState().load();
};
