import {causeOf} from '../../src/domain/failures';

// Most of the browser's own errors are brought about for real in e2e/failures.spec.js.
test.each([
  ['Error code 13: database or disk is full', 'full'],
  ['java.io.IOException: No space left on device', 'full'],
  ['Error code 26: file is not a database', 'damaged'],
  ['Error code 11: database disk image is malformed', 'damaged'],
  ['navigator.storage not available (context is not secure)', 'blocked'],
  ['Requiring unknown module "812".', 'download'],
  ['Error code 1: malformed JSON', 'damaged'],
  ['Error code 10: disk I/O error', 'refused'],
  ['Error code 19: UNIQUE constraint failed: word.id', 'unknown'],
  ['Aborted(OOM)', 'unknown'],
])('%s is taken as %s', (message, cause) => {
  expect(causeOf(new Error(message))).toBe(cause);
});

test('a rejection with no error has an unknown cause', () => {
  expect(causeOf(undefined)).toBe('unknown');
});
