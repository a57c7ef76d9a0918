/* eslint-disable no-bitwise -- a hash is made of bit operations */

const mixed = number => {
  const once = Math.imul(number ^ (number >>> 16), 0x21f0aaad);
  const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
  return (twice ^ (twice >>> 15)) >>> 0;
};

/** A well-mixed whole number that is always the same for the same text. */
export const hashOf = text => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return mixed(hash);
};

/**
 * `items` in an order that depends only on `seed` and their places. So a plan that is made twice
 * is the same plan, and a topic's live card is the one that Start opens.
 */
export const shuffled = (items, seed) => {
  const order = [...items];
  const start = hashOf(seed);
  for (let last = order.length - 1; last > 0; last--) {
    const drawn = mixed(start + last) % (last + 1);
    [order[last], order[drawn]] = [order[drawn], order[last]];
  }
  return order;
};
