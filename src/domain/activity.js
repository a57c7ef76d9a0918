// `reviewsByDate` maps each local date that has a review to how many it has.
import {DAY, localDate} from './days';

/**
 * Days in a row with a review, ending today or yesterday. After a flight west the
 * latest review can be dated tomorrow, and that still counts.
 */
export const streakOf = (reviewsByDate, now) => {
  const end = [1, 0, -1]
    .map(offset => localDate(now, offset))
    .find(date => reviewsByDate[date]);
  if (!end) {
    return 0;
  }
  const dates = Object.keys(reviewsByDate).sort();
  const last = dates.indexOf(end);
  // The streak starts at the first date with no gap after it. Dates parse as UTC, whose days are equal.
  const first = dates.findIndex(
    (date, at) => Date.parse(end) - Date.parse(date) === (last - at) * DAY,
  );
  return last - first + 1;
};

/** The last `length` days, today last. */
export const recentDays = (reviewsByDate, length, now) =>
  Array.from({length}, (_, index) => {
    const date = localDate(now, index + 1 - length);
    return {date, reviews: reviewsByDate[date] ?? 0};
  });

/** Round figures from 0 to at least `most`, in at most three equal steps. */
export const axisTicks = most => {
  const least = Math.max(1, most / 3);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = [1, 2, 5, 10].find(each => each * power >= least) * power;
  const steps = Math.max(1, Math.ceil(most / step));
  return Array.from({length: steps + 1}, (_, index) => index * step);
};
