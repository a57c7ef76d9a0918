/** For each dialog that is open, the function that cancels it. */
export const openDialogs = new Set();
