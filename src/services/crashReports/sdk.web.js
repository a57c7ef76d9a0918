/** Loads Bugsnag and resolves to a function that makes its client. */
export const loadSdk = async () => {
  const {default: Bugsnag} = await import('@bugsnag/browser');
  return options =>
    Bugsnag.createClient({
      ...options,
      generateAnonymousId: false,
      trackInlineScripts: false,
    });
};

// The browser SDK tries each report once and keeps none.
export const discardQueuedReports = () => {};
