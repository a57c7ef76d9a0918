// Keeps the result of each `load(now)` function until a commit or the clock outdates it.
// This is the one way in which screens learn of writes.
import {onCommit} from '../db/connection';
import {startOfDay} from '../domain/days';

const runs = new WeakMap();
let commits = 0;

onCommit(() => {
  commits += 1;
});

// Comparing with the clock also catches sleep and a changed time, which one long timer would miss.
const isFresh = (run, now) =>
  run?.commits === commits && now >= run.from && now < run.until;

const start = (load, now) => {
  const run = {commits, from: now, until: startOfDay(now, 1)};
  run.done = load(now)
    .then(
      data => ({data}),
      error => ({error}),
    )
    .then(result => {
      run.until = Math.min(run.until, result.data?.staleAt ?? Infinity);
      return (run.result = result);
    });
  runs.set(load, run);
  return run;
};

/** Resolves to {data} or {error}: the same object for as long as it is fresh. */
export const runQuery = load => {
  const now = Date.now();
  const run = runs.get(load);
  return (isFresh(run, now) ? run : start(load, now)).done;
};

/** The result that `runQuery` would give, if it is there already. */
export const peekQuery = load => {
  const run = runs.get(load);
  return isFresh(run, Date.now()) ? run.result : undefined;
};

export const forgetQuery = load => runs.delete(load);
