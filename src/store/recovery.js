// The ways out of a database that is `damaged`, has `lost` saves, or was `cleared` while open.
import {DATABASE_NAME, read, renewDatabase} from '../db/connection';
import {selectSaves} from '../db/saves';
import {MINUTE} from '../domain/days';
import {readDatabaseFiles} from '../services/backups/databaseFiles';
import {
  loadSnapshots,
  putBackHeld,
  saveSnapshot,
} from '../services/backups/snapshots';
import {tar} from '../services/backups/tar';
import {shareFile} from '../services/files/shareFile';
import {restartAtHome} from '../services/storageAccess';
import {checkBackup, loadHoldings, makeBackup, restore} from './backups';
import {useLaunchStore} from './launchStore';
import {loadWitnessed, recordSave, witness} from './saves';
import {useSettingsStore} from './settingsStore';
import {showToast} from './toastStore';
import {syncContent} from './upkeep';

// How much of the time to replace a damaged database goes to checking the backup.
const CHECKING_SHARE = 0.4;

/**
 * The `snapshots`, and what is left: its `holdings`, null if nothing, and whether it `isBehind`
 * the latest snapshot. `isRescuing` is true just after the restart in `rescue`.
 */
export const loadRemains = async problem => {
  const snapshots = await loadSnapshots();
  const holdings = problem === 'lost' ? await loadHoldings() : null;
  const isBehind = !holdings || (await read(selectSaves)) < snapshots[0]?.saves;
  const [latest] = snapshots;
  const isRescuing =
    problem === 'lost' &&
    !holdings &&
    latest?.occasion === 'rescue' &&
    Date.now() - latest.madeAt < MINUTE;
  return {snapshots, holdings, isBehind, isRescuing};
};

/**
 * Goes on to the app, with `backup` restored if one is given. A damaged database is deleted first,
 * but not for a backup that would be refused.
 */
export const recover = async (problem, backup, onProgress) => {
  const checkingShare = problem === 'damaged' ? CHECKING_SHARE : 0;
  if (problem === 'damaged') {
    if (backup) {
      await checkBackup(backup, share => onProgress(share * checkingShare));
    }
    await renewDatabase();
  }
  if (backup) {
    await restore(backup, share =>
      onProgress(checkingShare + share * (1 - checkingShare)),
    );
    showToast('Your words are restored');
  } else {
    // A browser returns to its address at once, which may be a session that needs the words.
    await useSettingsStore.getState().load();
    await syncContent();
  }
  await recordSave(await loadWitnessed());
  useLaunchStore.setState({wasInUse: false});
  await useLaunchStore.getState().carryOn();
};

/**
 * Stores what this tab still holds as a snapshot, to be restored after a restart. That is the
 * database where its deleted files can still be read, and else the latest snapshot.
 */
export const rescue = async onProgress => {
  const {saves} = await makeBackup(read, onProgress).then(
    backup => saveSnapshot('rescue', backup),
    async error => (await putBackHeld()) ?? Promise.reject(error),
  );
  await witness(saves + 1);
  await restartAtHome();
};

export const shareDamagedFiles = async () =>
  shareFile({
    name: 'damaged-flashcards.tar',
    mimeType: 'application/x-tar',
    bytes: tar(
      await readDatabaseFiles([DATABASE_NAME, `${DATABASE_NAME}-wal`]),
    ),
  });
