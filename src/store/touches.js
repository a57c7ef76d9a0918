// Work that can wait keeps out of the way of a learner who is tapping or scrolling.
export const QUIET_MS = 2000;

let timer;
const waiting = [];

export const endTouches = () => {
  clearTimeout(timer);
  timer = null;
  waiting.splice(0).forEach(resume => resume());
};

export const noteTouch = () => {
  clearTimeout(timer);
  timer = setTimeout(endTouches, QUIET_MS);
};

/** Resolves once the screen has not been touched for a while. */
export const whenUntouched = async () =>
  timer && new Promise(resume => waiting.push(resume));
