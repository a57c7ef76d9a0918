import {describeHoldings, formatMoment} from '../../domain/backups';

/** Says what a backup holds, and then `replaced`, which is a sentence. */
export const restoreQuestion = ({madeAt, holdings}, replaced, job) => ({
  title: 'Restore this backup?',
  message: `It was made on ${formatMoment(madeAt)}, and holds ${describeHoldings(holdings)}.\n\n${replaced}`,
  action: 'Restore',
  job,
});

/** The sentence for a database that has `holdings`, or is empty. */
export const describeReplaced = holdings =>
  holdings
    ? `It replaces your settings, favourites, ${describeHoldings(holdings)}. You can bring those back from Snapshots in Settings.`
    : 'It replaces only your settings, since nothing else is here.';
