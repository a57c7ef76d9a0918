const TRIAL = 'room';

/** Rejects unless `bytes` more would fit. Only a write tells: Chromium's estimate says 10 GB regardless. */
export const checkRoom = bytes =>
  navigator.locks.request(TRIAL, async () => {
    try {
      const cache = await caches.open(TRIAL);
      const megabyte = new Blob([new Uint8Array(1024 * 1024)]);
      const pieces = Array(Math.ceil(bytes / megabyte.size)).fill(megabyte);
      await cache.put(TRIAL, new Response(new Blob(pieces)));
    } finally {
      await caches.delete(TRIAL);
    }
  });
