import {backUp} from '../../store/backups';
import useSingleFlight from '../hooks/useSingleFlight';
import useLongJob from './useLongJob';

/** Returns the props of a button that backs up, and the `failure` to draw beside it. */
const useBackUp = () => {
  const {run, percent, failure} = useLongJob();
  const [onPress, waiting] = useSingleFlight(() => run(backUp));
  const label = waiting ? `Backing up… ${percent ?? '0%'}` : 'Back up';
  return {button: {label, waiting, onPress}, failure};
};

export default useBackUp;
