// `reviewsByDate` maps each local date that has a review to how many it has.
import {localDate} from './days';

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
  // Dates parse as UTC, where stepping back a day needs no time zone look-up.
  const day = new Date(end);
  let streak = 0;
  while (reviewsByDate[day.toISOString().slice(0, 10)]) {
    streak += 1;
    day.setUTCDate(day.getUTCDate() - 1);
  }
  return streak;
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
