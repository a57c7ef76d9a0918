/* eslint-disable no-bitwise -- a hash is made of bit operations */

/** A well-mixed whole number that is always the same for the same text. */
export const hashOf = text => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  return (hash ^ (hash >>> 13)) >>> 0;
};

/**
 * `items` in an order that depends only on `seed` and their keys. So a plan that is made twice
 * is the same plan, and a topic's live card is the one that Start opens.
 */
export const shuffled = (items, keyOf, seed) =>
  items
    .map(item => ({item, order: hashOf(seed + keyOf(item))}))
    .sort((a, b) => a.order - b.order)
    .map(({item}) => item);
