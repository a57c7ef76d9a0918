const LOCK = 'flashcards.db';
const RETRY_MS = 250;

const POOL_FILES = 6;

const never = () => new Promise(() => {});

/** Tells other tabs that this one has the database, and asks the browser never to clear it. */
export const keepStorage = () => {
  navigator.locks.request(LOCK, never);
  navigator.storage.persist().catch(() => {});
};

/** Rejects if the worker that public/index.html starts does not load. expo-sqlite would wait for ever. */
export const workerFailure = async () => {
  const address = await (window.failedWorker ?? never());
  throw new Error(`Loading module ${address} failed.`);
};

/**
 * Whether the database failed to open, for `cause`, because another tab has it. The worker of a page
 * that has just closed or reloaded can also hold the files for a moment. In both cases this page
 * reloads once they are free, because expo-sqlite cannot try twice.
 */
export const isHeldByAnotherTab = async cause => {
  // A page that is neither HTTPS nor local has no locks, and blocked site data refuses them.
  const locks = await navigator.locks?.query().catch(() => null);
  const isOpenElsewhere = locks?.held.some(({name}) => name === LOCK);
  if (!isOpenElsewhere && cause !== 'otherTab') {
    return false;
  }
  navigator.locks.request(LOCK, () => {
    setTimeout(() => location.reload(), RETRY_MS);
  });
  return isOpenElsewhere || never();
};

/** The folder in which expo-sqlite keeps its pool of files. */
export const openPool = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');

const fillPool = async () => {
  const pool = await openPool();
  let missing = POOL_FILES;
  for (const names = pool.keys(); !(await names.next()).done;) {
    missing -= 1;
  }
  for (let added = 0; added < missing; added++) {
    await pool.getFileHandle(crypto.randomUUID(), {create: true});
  }
  return missing > 0;
};

/**
 * expo-sqlite fills its pool only when that is empty, so a first visit short of room leaves too few
 * files for good. This adds the rest, and then reloads.
 */
export const mendStorage = async () => {
  if (await fillPool().catch(() => false)) {
    location.reload();
    await never();
  }
};

/** The worker goes on writing to its open files after the browser has deleted them. */
export const isStorageCleared = () =>
  openPool().then(
    () => false,
    error => error.name === 'NotFoundError',
  );

/** Whether the browser has promised not to clear this site's data by itself. */
export const isStorageKept = () => navigator.storage.persisted();

/** Loads the app anew at Home, which is the only way to a new pool. */
export const restartAtHome = () => {
  location.replace(location.pathname);
  return never();
};
