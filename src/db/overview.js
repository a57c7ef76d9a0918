// The figures on Home, Topics, Stats and the summary.
import {MINUTE, startOfDay} from '../domain/days';
import {positionOf} from '../domain/session';
import {selectAllowance} from './candidates';
import {read} from './connection';
import {selectUnfinished} from './unfinished';
import {WORD, WORDS_WITH_PROGRESS, flatten} from './words';

const FAVOURITES_SHOWN = 20;

const SELECT_COUNTS = `
  SELECT json_object(
    'learning', (SELECT count(*) FROM progress WHERE status = 'learning'),
    'mastered', (SELECT count(*) FROM progress WHERE status = 'mastered'),
    'due', (SELECT count(*) FROM progress WHERE due_at <= ?1),
    'nextDueAt', (SELECT min(due_at) FROM progress WHERE due_at > ?1),
    'laterToday', (SELECT count(*) FROM progress WHERE due_at > ?1 AND due_at < ?2),
    'lastDueToday', (SELECT max(due_at) FROM progress WHERE due_at > ?1 AND due_at < ?2),
    'tomorrow', (SELECT count(*) FROM progress WHERE due_at >= ?2 AND due_at < ?3))`;

const selectCounts = (db, now) =>
  db.json(SELECT_COUNTS, now, startOfDay(now, 1), startOfDay(now, 2));

const SELECT_HOME = `
  SELECT json_object(
    'favourites', (
      SELECT json_group_array(${WORD} ORDER BY p.favorite_order DESC) FROM ${WORDS_WITH_PROGRESS}
      WHERE w.id IN (SELECT word_id FROM progress WHERE favorite ORDER BY favorite_order DESC LIMIT ${FAVOURITES_SHOWN})),
    'favouriteCount', (SELECT count(*) FROM progress WHERE favorite),
    'recentTopicIds', (
      SELECT json_group_array(id ORDER BY last_studied_at DESC) FROM topic WHERE last_studied_at IS NOT NULL))`;

export const loadHome = now =>
  read(async db => {
    const home = await db.json(SELECT_HOME);
    const counts = await selectCounts(db, now);
    const unfinished = await selectUnfinished(db, now);
    return {
      ...home,
      now,
      // While cards are coming later today, their countdown changes by the minute.
      staleAt:
        counts.laterToday > 0 ? Math.min(counts.nextDueAt, now + MINUTE) : null,
      favourites: home.favourites.map(flatten),
      counts,
      allowance: await selectAllowance(db, now),
      unfinished: unfinished && {
        title: unfinished.scope.title,
        ...positionOf(unfinished),
      },
    };
  });

export const loadStats = now =>
  read(async db => {
    const {learning, mastered} = await selectCounts(db, now);
    const [words, reviewsByDate] = await db.json(
      `SELECT json_array((SELECT count(*) FROM word), json_group_object(local_date, reviews))
       FROM daily_activity WHERE reviews > 0`,
    );
    return {
      byStatus: {new: words - learning - mastered, learning, mastered},
      reviewsByDate,
      now,
    };
  });

/** {count, mastered, learning, due} by topic id, for one level or for all. */
export const loadTopicTotals = (level, now) =>
  read(db =>
    db.json(
      `SELECT json_group_object(topic_id, json(totals)) FROM (
         SELECT w.topic_id, json_object(
           'count', count(*),
           'mastered', count(*) FILTER (WHERE p.status = 'mastered'),
           'learning', count(*) FILTER (WHERE p.status = 'learning'),
           'due', count(*) FILTER (WHERE p.due_at <= ?2)) AS totals
         FROM ${WORDS_WITH_PROGRESS}
         WHERE w.topic_id IS NOT NULL AND (?1 IS NULL OR w.level = ?1)
         GROUP BY w.topic_id)`,
      level,
      now,
    ),
  );
