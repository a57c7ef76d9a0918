const listen = (type, listener) => {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
};

/** Has the browser ask before it reloads or closes the page, until the returned function is called. */
export const askBeforeReload = () =>
  listen('beforeunload', event => event.preventDefault());

/** Keeps `getValue()` in this tab as the page goes, unless the returned function has been called. */
export const keepForReload = (key, getValue) =>
  listen('pagehide', () =>
    sessionStorage.setItem(key, JSON.stringify(getValue())),
  );

/** What the page before kept under `key`, once, or null. */
export const takeKept = key => {
  const kept = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return JSON.parse(kept);
};
