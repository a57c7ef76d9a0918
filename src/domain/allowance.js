// How many new cards may still begin today. Each kind of card names the allowance that it spends.
import {KINDS} from './cards';

/** What is left of each allowance, from the daily `limit` and the cards `started` today by kind. */
export const allowancesOf = ({limit, started}) => {
  const left = {};
  for (const {name, allowance} of Object.values(KINDS)) {
    left[allowance] = Math.max(
      0,
      (left[allowance] ?? limit) - (started[name] ?? 0),
    );
  }
  return left;
};

/** The first of the new `cards` that `allowances` let in. */
export const withinAllowance = (cards, allowances) => {
  const left = {...allowances};
  return cards.filter(([, kind]) => left[KINDS[kind].allowance]-- > 0);
};
