import fc from 'fast-check';

/** Checks a property on the same inputs every time. */
export const holds = (property, numRuns = 300) =>
  fc.assert(property, {seed: 20270106, numRuns});
