// Errors cross from the database's worker or from native code as bare text, so their text is all
// there is to go by. The first cause whose sign matches is taken.
const CAUSES = {
  newer: {
    sign: /Data format \d+ is not known/,
    reason:
      'Your words were saved by a newer version of this app. Update it to open them.',
  },
  otherTab: {
    sign: /NoModificationAllowedError/,
    reason:
      'Your words can be open in one tab at a time. Close the other tab to carry on here.',
  },
  full: {
    sign: /disk is full|QuotaExceededError|No space left/,
    reason: 'Check that the device has free storage, then try again.',
  },
  // In a browser SQLite says no more than this of a write that found no room.
  refused: {
    sign: /disk I\/O error/,
    reason:
      'Storage failed, and may be full. Check that the device has free storage, then try again.',
  },
  blocked: {
    sign: /SecurityError|navigator\.storage not available/,
    reason:
      'The browser does not let this site keep data. Allow site data for it, outside private browsing and over HTTPS.',
  },
  damaged: {
    sign: /file is not a database|disk image is malformed|malformed (database|JSON)|cannot hold BLOB/,
    reason: 'The file that holds your words is damaged.',
  },
  lost: {
    sign: /Saved changes are missing/,
    reason:
      'Storage was damaged or cleared, and has lost some of what you saved.',
  },
  download: {
    sign: /Loading module \S+ failed|Requiring unknown module|Aborted\((NetworkError|CompileError|.*\.wasm)/,
    reason:
      'Part of the app did not download. Check your connection, then try again.',
  },
  unknown: {sign: /^/, reason: 'The cause is not known. Try again.'},
};

/** Why opening, reading or saving failed, as a key of `CAUSES`. */
export const causeOf = error =>
  Object.keys(CAUSES).find(cause => CAUSES[cause].sign.test(String(error)));

/** What to tell the learner about a cause. */
export const reasonFor = cause => CAUSES[cause].reason;

export const saveFailure = error =>
  `Could not save. ${reasonFor(causeOf(error))}`;

/** Whether a problem is one that a snapshot or a backup mends. */
export const isRecoverable = problem =>
  ['damaged', 'lost', 'cleared'].includes(problem);
