import useConfirm from '../hooks/useConfirm';
import BusyLine from '../ui/BusyLine';
import Dialog from '../ui/Dialog';
import useLongJob from './useLongJob';

/**
 * For a change to the whole collection. `ask(prepare)` puts the question that `prepare()` resolves
 * to, if any: {title, message, action, job}. `dialog` then stays up until `job` is done.
 */
const useReplacing = busyTitle => {
  const [question, confirm] = useConfirm();
  const {run, percent, failure} = useLongJob();

  const start = job =>
    run(onProgress => {
      onProgress(0);
      return job(onProgress);
    });

  const ask = prepare =>
    run(async () => {
      const asked = await prepare();
      confirm(asked && {...asked, onConfirm: () => start(asked.job)});
    });

  // Both are the same element, since iOS cannot present one dialog while another is leaving.
  const dialog =
    question ||
    (percent && (
      <Dialog title={busyTitle}>
        <BusyLine label={percent} />
      </Dialog>
    ));
  return {ask, start, dialog, failure};
};

export default useReplacing;
