export const UNREADABLE = 'Could not read this file';
export const NO_WORDS = 'No words found';

/** A refused file. `message` is the headline, and `detail` gives the cause and the fix. */
export class ImportError extends Error {
  constructor(message, detail) {
    super(message);
    this.name = 'ImportError';
    this.detail = detail;
  }
}
