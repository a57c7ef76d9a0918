// Named bytes, kept in IndexedDB and so apart from the database. Each is written whole or not at all.

const STORE = 'snapshots';

const open = () =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(STORE);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

// The browser closes connections when it clears site data, so none is kept.
const transact = async (mode, job) => {
  const db = await open();
  return new Promise((resolve, reject) => {
    const transaction = db.transaction(STORE, mode, {durability: 'strict'});
    const request = job(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => db.close());
};

export const vaultNames = () =>
  transact('readonly', store => store.getAllKeys());

/** Resolves to undefined where there is none. */
export const readFromVault = name =>
  transact('readonly', store => store.get(name));

export const writeToVault = (name, bytes) =>
  transact('readwrite', store => store.put(bytes, name));

export const removeFromVault = name =>
  transact('readwrite', store => store.delete(name));
