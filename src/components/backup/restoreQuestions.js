import {describeHoldings, formatMoment} from '../../domain/backups';
import {loadHoldings, restore} from '../../store/backups';
import {showToast} from '../../store/toastStore';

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
    ? `It replaces all that is here now: ${describeHoldings(holdings)}. You can bring that back from Snapshots in Settings.`
    : 'It replaces only your settings, since nothing else is here.';

/** The question before a backup, if there is one, replaces a sound database. */
export const askToRestore = async backup =>
  backup &&
  restoreQuestion(
    backup,
    describeReplaced(await loadHoldings()),
    async onProgress => {
      await restore(backup, onProgress);
      showToast('Backup restored');
    },
  );
