import {NEW_PROGRESS, progressAfter} from '../domain/scheduler';
import {columnOf} from './columns';
import {write} from './connection';
import {selectCard} from './words';

const FIELDS = Object.keys(NEW_PROGRESS);
const COLUMNS = FIELDS.map(columnOf).join(', ');
const PLACES = FIELDS.map((_, index) => `?${index + 1}`).join(', ');
const valuesOf = progress => FIELDS.map(field => progress[field]);

/** Stores a word's schedule and leaves its star alone. */
export const storeProgress = (db, wordId, progress) =>
  db.run(
    `INSERT INTO progress (${COLUMNS}, word_id) VALUES (${PLACES}, ?)
     ON CONFLICT DO UPDATE SET (${COLUMNS}) = (${PLACES})`,
    ...valuesOf(progress),
    wordId,
  );

/** Marks or resets a word outside a session. */
export const changeProgress = (wordId, action, now) =>
  write(async db => {
    const {progress} = await selectCard(db, wordId);
    await storeProgress(db, wordId, progressAfter(progress, action, now));
  });

export const saveFavorite = (wordId, favorite) =>
  write(db =>
    db.run(
      `INSERT INTO progress (word_id, favorite, favorite_order)
       SELECT ?, ?, coalesce(max(favorite_order), 0) + 1 FROM progress WHERE favorite
       ON CONFLICT DO UPDATE SET favorite = excluded.favorite, favorite_order = excluded.favorite_order`,
      wordId,
      favorite,
    ),
  );

/** Clears every schedule and log. Lists, favourites and settings stay. */
export const resetAllProgress = () =>
  write(async db => {
    await db.script(`
      DELETE FROM session;
      DELETE FROM daily_activity;
      DELETE FROM review_log;
      DELETE FROM progress WHERE NOT favorite;
      UPDATE topic SET last_studied_at = NULL`);
    await db.run(
      `UPDATE progress SET (${COLUMNS}) = (${PLACES})`,
      ...valuesOf(NEW_PROGRESS),
    );
  });
