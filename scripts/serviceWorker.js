const path = require('node:path');
const {generateSW} = require('workbox-build');
const {HASHED_NAME} = require('../server/webApp');

/**
 * Writes the service worker that stores the web build in `root`. A new release's worker waits
 * until every tab has closed, so an open tab keeps the files of the release that it started with.
 */
const writeServiceWorker = async root => {
  const {warnings} = await generateSW({
    swDest: path.join(root, 'sw.js'),
    globDirectory: root,
    globPatterns: ['**/*'],
    // The default would skip node_modules, where Expo puts the fonts and SQLite.
    globIgnores: ['metadata.json', '**/*.br'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // These come from the browser's own cache, if the page has just loaded them.
    dontCacheBustURLsMatching: HASHED_NAME,
    ignoreURLParametersMatching: [/./],
    // Lets the tab of the first visit go offline too.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) {
    throw new Error(warnings.join('\n'));
  }
};

module.exports = {writeServiceWorker};
