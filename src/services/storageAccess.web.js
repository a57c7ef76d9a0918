const LOCK = 'flashcards.db';
const RETRY_MS = 250;

const never = () => new Promise(() => {});

/** Tells other tabs that this one has the database, and asks the browser never to clear it. */
export const keepStorage = () => {
  navigator.locks.request(LOCK, never);
  navigator.storage.persist().catch(() => {});
};

/**
 * Whether `error` from opening the database means that another tab has it. The worker of a page
 * that has just closed or reloaded can also hold the files for a moment. In both cases this page
 * reloads once they are free, because expo-sqlite cannot try twice.
 */
export const isHeldByAnotherTab = async error => {
  // A page that is neither HTTPS nor local has no locks, and no database either.
  const locks = await navigator.locks?.query();
  const isOpenElsewhere = locks?.held.some(({name}) => name === LOCK);
  if (
    !isOpenElsewhere &&
    !error.message.includes('NoModificationAllowedError')
  ) {
    return false;
  }
  navigator.locks.request(LOCK, () => {
    setTimeout(() => location.reload(), RETRY_MS);
  });
  return isOpenElsewhere || never();
};
