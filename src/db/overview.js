// The figures on Home, Topics, Stats and the summary.
import {streakOf} from '../domain/activity';
import {allowancesOf, withinAllowance} from '../domain/allowance';
import {MINUTE} from '../domain/days';
import {flagOf} from './columns';
import {read} from './connection';
import {
  ACTIVE_KINDS,
  DUE_CARDS,
  INTAKE,
  dayParams,
  isMisdated,
  readyCards,
} from './due';
import {OPEN_SCOPE_IDS} from './sessions';
import {MISSED_MOST, WORD, WORDS_WITH_PROGRESS, wordOf} from './words';

const FAVOURITES_SHOWN = 20;

const countWords = status =>
  `(SELECT count(*) FROM progress WHERE kind = 'meaning' AND status = '${status}')`;

const REVIEWS_BY_DATE = `
  SELECT json_group_object(local_date, reviews) FROM (
    SELECT local_date, sum(reviews) AS reviews FROM daily_activity GROUP BY 1) WHERE reviews > 0`;

const COMING = `FROM progress p INDEXED BY progress_by_due
  WHERE due_at > $now AND +kind IN (${ACTIVE_KINDS}) AND NOT ${isMisdated('p')}`;

// A following card is often late through no fault of the learner's: it waits for its meaning card.
const HAS_BACKLOG = `EXISTS (SELECT 1 FROM (${DUE_CARDS})
  WHERE due_at < $dayStart AND kind NOT IN (SELECT key FROM json_each($followers)))`;

const SELECT_TODAY = `
  SELECT json_object(
    'counts', json_object(
      'learning', ${countWords('learning')},
      'mastered', ${countWords('mastered')},
      'due', (SELECT count(*) FROM (${DUE_CARDS})),
      'hasBacklog', ${flagOf(HAS_BACKLOG)},
      'nextDueAt', (SELECT due_at ${COMING} ORDER BY due_at LIMIT 1),
      'laterToday', (SELECT count(*) ${COMING} AND due_at < $dayEnd),
      'lastDueToday', (SELECT max(due_at) ${COMING} AND due_at < $dayEnd),
      'tomorrow', (SELECT count(*) ${COMING} AND due_at >= $dayEnd AND due_at < $nextDayEnd)),
    'ready', (${readyCards()}),
    'intake', (${INTAKE}),
    'openScopeIds', (${OPEN_SCOPE_IDS}),
    'reviewsByDate', (${REVIEWS_BY_DATE}),
    'recentIds', (SELECT json_group_array(owner_id ORDER BY studied_at DESC) FROM studied),
    'recentList', json((SELECT json_object('id', id, 'name', name) FROM studied JOIN word_list ON id = owner_id
      ORDER BY studied_at DESC LIMIT 1)),
    'favourites', (
      SELECT json_group_array(${WORD} ORDER BY f.position DESC) FROM ${WORDS_WITH_PROGRESS}
      JOIN (SELECT * FROM favorite ORDER BY position DESC LIMIT ${FAVOURITES_SHOWN}) f ON f.word_id = w.id),
    'favouriteCount', (SELECT count(*) FROM favorite))`;

/** Where the learner stands. `counts.due` is all that Review now holds, new recall cards too. */
export const loadToday = now =>
  read(async db => {
    const {counts, ready, intake, favourites, reviewsByDate, ...today} =
      await db.json(SELECT_TODAY, dayParams(now));
    const allowances = allowancesOf(intake);
    const arriving = withinAllowance(Object.values(ready).flat(), allowances);
    return {
      ...today,
      now,
      // While cards are coming later today, their countdown changes by the minute.
      staleAt:
        counts.laterToday > 0 ? Math.min(counts.nextDueAt, now + MINUTE) : null,
      counts: {...counts, due: counts.due + arriving.length},
      allowance: allowances.words,
      favourites: favourites.map(wordOf),
      streak: streakOf(reviewsByDate, now),
    };
  });

const TOTALS = `'count', count(*),
  'mastered', count(*) FILTER (WHERE p.status = 'mastered'),
  'learning', count(*) FILTER (WHERE p.status = 'learning')`;

const SELECT_STATS = `
  SELECT json_array((SELECT count(*) FROM word), ${countWords('learning')}, ${countWords('mastered')},
    (${REVIEWS_BY_DATE}),
    (SELECT json_group_object(level, json(totals)) FROM (
      SELECT w.level, json_object(${TOTALS}) AS totals FROM ${WORDS_WITH_PROGRESS}
      WHERE w.topic_id IS NOT NULL GROUP BY w.level)),
    (SELECT json_group_array(json_array(${WORD}, misses))
     FROM (${MISSED_MOST}) missed CROSS JOIN ${WORDS_WITH_PROGRESS} WHERE w.id = missed.word_id))`;

/** `byLevel` covers the built-in words, and `byStatus` all. */
export const loadStats = now =>
  read(async db => {
    const [words, learning, mastered, reviewsByDate, byLevel, missed] =
      await db.json(SELECT_STATS);
    return {
      byStatus: {new: words - learning - mastered, learning, mastered},
      byLevel,
      missed: missed.map(([row, misses]) => ({...wordOf(row), misses})),
      reviewsByDate,
      now,
    };
  });

/** {count, mastered, learning, due} by topic id, for one level or for all. */
export const loadTopicTotals = (level, now) =>
  read(db =>
    db.json(
      `SELECT json_group_object(topic_id, json(totals)) FROM (
         SELECT w.topic_id, json_object(${TOTALS}, 'due', total(due.cards)) AS totals
         FROM ${WORDS_WITH_PROGRESS}
           LEFT JOIN (SELECT word_id, count(*) AS cards FROM (${DUE_CARDS}) GROUP BY 1) due ON due.word_id = w.id
         WHERE w.topic_id IS NOT NULL AND ($level IS NULL OR w.level = $level)
         GROUP BY w.topic_id)`,
      {...dayParams(now), $level: level},
    ),
  );

/** {learning, mastered, due} for each kind of card that has begun. */
export const loadKindTotals = now =>
  read(db =>
    db.json(
      `SELECT json_group_object(kind, json_object('learning', learning, 'mastered', mastered, 'due', coalesce(due, 0)))
       FROM (SELECT kind, total(status = 'learning') AS learning, total(status = 'mastered') AS mastered
             FROM progress WHERE status <> 'new' GROUP BY kind)
         LEFT JOIN (SELECT kind, count(*) AS due FROM (${DUE_CARDS}) GROUP BY kind) USING (kind)`,
      dayParams(now),
    ),
  );
