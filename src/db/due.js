// Which cards are waiting today. Every count and every session is built on these queries,
// so they always agree. They take the parameters of `dayParams`.
import {FOLLOWERS} from '../domain/cards';
import {DAY, localDate, startOfDay} from '../domain/days';

export const dayParams = now => ({
  $now: now,
  $date: localDate(now),
  $dayStart: startOfDay(now),
  $dayEnd: startOfDay(now, 1),
  $nextDayEnd: startOfDay(now, 2),
  $followers: JSON.stringify(FOLLOWERS),
});

export const ACTIVE_KINDS =
  'SELECT value FROM json_each((SELECT active_kinds FROM settings))';

/** A due date further off than its own interval allows was set under a wrong clock. */
export const isMisdated = p =>
  `${p}.due_at - ${p}.interval_days * ${DAY} > $now + ${2 * DAY}`;

// The meaning card `m` is neither due today nor already rated, so it gives no answer away.
const MEANING_RESTS = `m.kind = 'meaning' AND m.due_at >= $dayEnd AND NOT ${isMisdated('m')}
  AND coalesce(m.last_reviewed_at, 0) NOT BETWEEN $dayStart AND $dayEnd - 1`;

/** The rows (word_id, kind, revision, due_at) of the cards that are due. */
export const DUE_CARDS = `
  SELECT * FROM (
    SELECT word_id, kind, revision, due_at FROM progress WHERE due_at <= $now
    UNION ALL
    SELECT word_id, kind, revision, $now FROM progress p WHERE ${isMisdated('p')}) d
  WHERE +d.kind IN (${ACTIVE_KINDS})
    AND (d.kind NOT IN (SELECT key FROM json_each($followers))
      OR EXISTS (SELECT 1 FROM progress m WHERE m.word_id = d.word_id AND ${MEANING_RESTS}))`;

/** SQL for the cards of a following kind that can begin today, at most a day's worth of each kind. */
export const readyCards = (wordCondition = 'true') => `
  SELECT json_group_object(follower.key, (
    SELECT json_group_array(json_array(word_id, follower.key, revision)) FROM (
      SELECT m.word_id, coalesce(p.revision, 0) AS revision
      FROM progress m INDEXED BY progress_by_due
        LEFT JOIN progress p ON p.word_id = m.word_id AND p.kind = follower.key
      WHERE ${MEANING_RESTS} AND m.interval_days >= follower.value
        AND p.due_at IS NULL AND ${wordCondition}
      ORDER BY m.due_at LIMIT (SELECT daily_new_limit FROM settings))))
  FROM json_each($followers) follower WHERE follower.key IN (${ACTIVE_KINDS})`;

/** What `allowancesOf` needs: {limit, started: {kind: count}}. */
export const INTAKE = `
  SELECT json_object('limit', daily_new_limit, 'started', (
    SELECT json_group_object(kind, new_cards) FROM daily_activity WHERE local_date = $date))
  FROM settings`;
