// What the app does by itself to keep the learner's data: it counts saves, takes a daily snapshot,
// and notices when its storage has gone.
import {AppState} from 'react-native';
import {selectIsEmpty} from '../db/backup/tables';
import {onCommit, onFailure, read} from '../db/connection';
import {selectSaves} from '../db/saves';
import {isSnapshotDue} from '../domain/backups';
import {causeOf} from '../domain/failures';
import {
  holdLatest,
  loadSnapshots,
  pruneSnapshots,
  saveSnapshot,
} from '../services/backups/snapshots';
import {checkRoom} from '../services/room';
import {isStorageCleared} from '../services/storageAccess';
import {isBackingUp, makeBackup} from './backups';
import {useLaunchStore} from './launchStore';
import {recordSave} from './saves';
import {isStudying} from './sessionStore';
import {QUIET_MS, endTouches, whenUntouched} from './touches';

// After a rating's next card has shown, and before that card can be rated.
const COUNT_AFTER_MS = 250;

// What a snapshot must leave free: a full write-ahead log, and months of study.
const SPARE_BYTES = 8 * 1024 * 1024;

class Disturbed extends Error {}

const isShortOfRoom = error => ['full', 'refused'].includes(causeOf(error));

const makeRoom = () => pruneSnapshots(true);

/** Other jobs and touches go first between its slices. It gives up as soon as `isQuiet()` is false. */
const takeDailySnapshot = async isQuiet => {
  const inTurn = async job => {
    await whenUntouched();
    return read(db => (isQuiet() ? job(db) : Promise.reject(new Disturbed())));
  };
  const saves = await inTurn(selectSaves);
  if (
    (await inTurn(selectIsEmpty)) ||
    !isSnapshotDue(await loadSnapshots(), saves, Date.now())
  ) {
    return;
  }
  await recordSave();
  const backup = await makeBackup(inTurn);
  const needed = backup.bytes.length + SPARE_BYTES;
  await checkRoom(needed).catch(async () => {
    await makeRoom();
    await checkRoom(needed);
  });
  await saveSnapshot('daily', backup);
  await pruneSnapshots();
};

const noticeCleared = async () => {
  const isCleared = await isStorageCleared();
  if (isCleared) {
    useLaunchStore.setState({problem: 'cleared'});
  }
  return isCleared;
};

const hasHeldAnything = async db =>
  (await selectSaves(db)) > 0 || !(await selectIsEmpty(db));

// Any failure that matters to the learner is shown where it is met, or by `onFailure`.
const ignore = () => {};

/** Runs until the returned function is called. */
export const watchOverData = () => {
  let countTimer;
  let snapshotTimer;
  let changes = 0;
  let isTaking = false;
  let isAway = false;
  // Damage that the learner has put off would come up again with each snapshot.
  let isOver = useLaunchStore.getState().wasInUse;

  const isIdle = () => !isBackingUp() && (isAway || !isStudying());

  const snapshotSoon = (delay = QUIET_MS) => {
    clearTimeout(snapshotTimer);
    snapshotTimer = isOver ? null : setTimeout(trySnapshot, delay);
  };

  const trySnapshot = async () => {
    if (isTaking || !isIdle()) {
      snapshotSoon();
    } else if (!(await noticeCleared())) {
      const before = changes;
      isTaking = true;
      await takeDailySnapshot(
        () => changes === before && isIdle() && !isOver,
      ).catch(error => error instanceof Disturbed && snapshotSoon());
      await holdLatest().catch(ignore);
      isTaking = false;
    }
  };

  const count = async () => {
    countTimer = null;
    if (!(await noticeCleared()) && (await read(hasHeldAnything))) {
      await recordSave();
    }
  };

  const stopCounting = onCommit(() => {
    changes += 1;
    countTimer ??= setTimeout(() => count().catch(ignore), COUNT_AFTER_MS);
    snapshotSoon();
  });
  const stopListening = onFailure(error => {
    noticeCleared();
    if (isShortOfRoom(error)) {
      makeRoom().catch(ignore);
    }
  });
  const subscription = AppState.addEventListener('change', state => {
    noticeCleared();
    isAway = state === 'background';
    endTouches();
    snapshotSoon(isAway ? 0 : QUIET_MS);
  });
  snapshotSoon();

  return () => {
    isOver = true;
    clearTimeout(countTimer);
    clearTimeout(snapshotTimer);
    stopCounting();
    stopListening();
    subscription.remove();
  };
};
