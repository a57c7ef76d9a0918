// Practice keeps only which words of a scope have been right in the current lap.
import {write} from './connection';

const FORGET = 'DELETE FROM practised WHERE scope_id = ?';

/** Records whether a word is done in its round's lap. The first answer of a new lap forgets the last. */
export const savePractised = ({id, scope, steps, practice}, wordId, isDone) =>
  write(async db => {
    if (practice.startsLap && steps.length === 0) {
      await db.run(FORGET, scope.id);
    }
    await db.run(
      isDone
        ? 'INSERT OR IGNORE INTO practised (scope_id, word_id) VALUES (?, ?)'
        : `${FORGET} AND word_id = ?`,
      scope.id,
      wordId,
    );
  }, id);
