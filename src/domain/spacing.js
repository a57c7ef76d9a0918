// Orders cards so that none gives another of its word away.
import {KINDS} from './cards';

const comesLast = ([, kind]) => KINDS[kind].comesLast;

/** Where the card of another word can be taken from `placed` to stand before `card`, or -1. */
const spareIndex = (placed, [wordId]) =>
  placed.findLastIndex(
    ([id], index) =>
      id !== wordId &&
      placed[index - 1]?.[0] !== placed[index + 1]?.[0] &&
      placed.findLastIndex(([other]) => other === id) === index,
  );

/**
 * Holds a verb's tense cards back until its other cards have come, and keeps the cards
 * of one word apart where there are others to put between them.
 */
export const spaced = cards => {
  if (!cards.some(comesLast)) {
    return cards;
  }
  const leadersLeft = new Map();
  const countLeader = (card, change) =>
    comesLast(card) ||
    leadersLeft.set(card[0], (leadersLeft.get(card[0]) ?? 0) + change);
  cards.forEach(card => countLeader(card, 1));

  const placed = [];
  const held = [];
  const isFree = ([wordId]) =>
    !leadersLeft.get(wordId) && placed.at(-1)?.[0] !== wordId;
  const release = () => {
    for (let index; (index = held.findIndex(isFree)) >= 0;) {
      placed.push(...held.splice(index, 1));
    }
  };
  for (const card of cards) {
    (comesLast(card) ? held : placed).push(card);
    countLeader(card, -1);
    release();
  }
  // What is still held belongs to the word of the last card.
  for (const card of held) {
    const index = spareIndex(placed, card);
    placed.push(...(index < 0 ? [] : placed.splice(index, 1)), card);
  }
  return placed;
};
