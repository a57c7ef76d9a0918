import dayjs from 'dayjs';
import {countOf} from './text';

export const MINUTE = 60 * 1000;
export const DAY = 24 * 60 * MINUTE;

/** The local calendar date, `offset` days on from a moment or another date. */
export const localDate = (moment, offset = 0) =>
  dayjs(moment).add(offset, 'day').format('YYYY-MM-DD');

/** Local midnight, `offset` calendar days on. Days of 23 or 25 hours count as one. */
export const startOfDay = (now, offset = 0) =>
  dayjs(now).add(offset, 'day').startOf('day').valueOf();

/** When something falls due: "now", "in 10 min", "tomorrow", "in 3 days", "on 4 Mar 2028". */
export const describeDue = (dueAt, now) => {
  const minutes = Math.ceil((dueAt - now) / MINUTE);
  const days = dayjs(startOfDay(dueAt)).diff(startOfDay(now), 'day');
  if (minutes <= 0) {
    return 'now';
  }
  if (minutes < 60 && dueAt !== startOfDay(dueAt)) {
    return `in ${minutes} min`;
  }
  // After a journey, midnight where a word was rated can be later today.
  if (days === 0) {
    return `in ${countOf(Math.round(minutes / 60), 'hour')}`;
  }
  if (days === 1) {
    return 'tomorrow';
  }
  return days <= 30 ? `in ${days} days` : `on ${formatDate(dueAt)}`;
};

export const formatDate = moment => dayjs(moment).format('D MMM YYYY');
