import {checkRoom} from './room';

// Lets the first taps after launch have the network and the processor.
const DELAY_MS = 4000;

/** The app's files, those of a next release beside them, and years of study. */
const ROOM_BYTES = 24 * 1024 * 1024;

// Once it is registered, the browser itself looks for a new release at each launch.
const register = async () => {
  const registration = await navigator.serviceWorker.getRegistration();
  // In a sub-folder, the one found may be the outer site's.
  if (registration?.scope !== new URL('.', window.location.href).href) {
    await checkRoom(ROOM_BYTES);
    await navigator.serviceWorker.register('sw.js');
  }
};

/**
 * Has the service worker of scripts/finishWeb.js store the app.
 * It starts once `whenIdle()` has resolved, and the next launch retries a failure.
 */
export const keepAppOffline = whenIdle => {
  if (!__DEV__) {
    setTimeout(
      () =>
        whenIdle()
          .then(register)
          .catch(() => {}),
      DELAY_MS,
    );
  }
};
