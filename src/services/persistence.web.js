/** Asks the browser not to clear the database when the disk runs low. */
export const keepStorage = () => navigator.storage.persist().catch(() => {});
