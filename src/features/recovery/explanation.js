import {describeHoldings, formatMoment} from '../../domain/backups';
import {reasonFor} from '../../domain/failures';
import {countOf} from '../../domain/text';

export const DELETES_DAMAGED = 'The damaged file is deleted.';

const describeLeft = holdings =>
  holdings
    ? `What is left has ${describeHoldings(holdings)}.`
    : 'No progress or list is left.';

const describeLatest = latest =>
  latest
    ? `The latest snapshot is from ${formatMoment(latest.madeAt)}, and has ${countOf(latest.reviews, 'review')}.`
    : 'There is no snapshot, but you can restore a backup file.';

/** The title and message of the page about a `damaged` database, or one that has `lost` saves. */
export const explanationOf = ({problem, holdings, snapshots: [latest]}) =>
  problem === 'damaged'
    ? {
        title: 'Could not open your words',
        message: `${reasonFor(problem)} ${describeLatest(latest)} Restoring deletes the damaged file.`,
      }
    : {
        title: holdings
          ? 'Recent changes are missing'
          : 'Your words are missing',
        message: `${reasonFor(problem)} ${describeLeft(holdings)} ${describeLatest(latest)}`,
      };
