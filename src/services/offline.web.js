// Lets the first taps after launch have the network and the processor.
const DELAY_MS = 2000;

/** The app's files, those of a next release beside them, and years of study. */
const ROOM_BYTES = 24 * 1024 * 1024;
const TRIAL = 'room';

/** Rejects if storage is short. Only a write tells: Chromium's estimate says 10 GB regardless. */
const checkRoom = async () => {
  try {
    const cache = await caches.open(TRIAL);
    const megabyte = new Blob([new Uint8Array(1024 * 1024)]);
    const filler = new Blob(Array(ROOM_BYTES / megabyte.size).fill(megabyte));
    await cache.put(TRIAL, new Response(filler));
  } finally {
    await caches.delete(TRIAL);
  }
};

// Once it is registered, the browser itself looks for a new release at each launch.
const register = async () => {
  const registration = await navigator.serviceWorker.getRegistration();
  // In a sub-folder, the one found may be the outer site's.
  if (registration?.scope !== new URL('.', window.location.href).href) {
    await checkRoom();
    await navigator.serviceWorker.register('sw.js');
  }
};

/** Has the service worker of scripts/finishWeb.js store the app. The next launch retries a failure. */
export const keepAppOffline = () => {
  if (!__DEV__) {
    setTimeout(() => register().catch(() => {}), DELAY_MS);
  }
};
