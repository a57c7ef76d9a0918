import {useState} from 'react';
import {RefusedBackup} from '../../domain/backups';
import {saveFailure} from '../../domain/failures';
import FeedbackLine from '../ui/FeedbackLine';

const describeFailure = error =>
  error instanceof RefusedBackup
    ? `${error.message} Nothing has been changed.`
    : saveFailure(error);

/**
 * For work on the whole collection. `run(job)` calls `job(onProgress)`. From its first progress
 * until it ends, `percent` is text such as "42%". `failure` is the line to draw if it failed.
 */
const useLongJob = () => {
  const [percent, setPercent] = useState(null);
  const [error, setError] = useState(null);
  const run = async job => {
    setError(null);
    try {
      await job(share => setPercent(`${Math.floor(share * 20) * 5}%`));
    } catch (thrown) {
      setError(thrown);
    }
    setPercent(null);
  };
  const failure = error && (
    <FeedbackLine testID="backup-error" text={describeFailure(error)} />
  );
  return {run, percent, failure};
};

export default useLongJob;
