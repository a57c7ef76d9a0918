import {reloadAppAsync} from 'expo';
import useLongJob from '../../components/backup/useLongJob';
import Button from '../../components/ui/Button';
import {useLaunchStore} from '../../store/launchStore';
import {shareDamagedFiles} from '../../store/recovery';

/** What can be done with a damaged database while leaving it as it is. */
const DamageActions = () => {
  const wasInUse = useLaunchStore(state => state.wasInUse);
  const carryOn = useLaunchStore(state => state.carryOn);
  const {run, failure} = useLongJob();
  return (
    <>
      <Button
        kind="quiet"
        label="Save the damaged file"
        testID="save-damaged"
        onPress={() => run(shareDamagedFiles)}
      />
      <Button
        kind="quiet"
        label={wasInUse ? 'Not now' : 'Try again'}
        testID="leave-damaged"
        onPress={() => run(wasInUse ? carryOn : () => reloadAppAsync())}
      />
      {failure}
    </>
  );
};

export default DamageActions;
