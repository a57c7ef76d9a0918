import useReplacing from '../../components/backup/useReplacing';
import Button from '../../components/ui/Button';
import FailurePage from '../../components/ui/FailurePage';
import {restartAtHome} from '../../services/storageAccess';
import {rescue} from '../../store/recovery';

const LET_GO = {
  title: 'Let your words go?',
  message:
    'What this tab still holds is lost. You can restore a backup file afterwards, in Settings.',
  action: 'Start afresh',
  job: () => restartAtHome(),
};

const Cleared = () => {
  const {ask, start, dialog, failure} = useReplacing('Saving your words…');
  return (
    <FailurePage
      title="Site data was cleared"
      message="The browser has deleted what this app had stored, so nothing more can be saved. This tab may still hold your words, but only until it is closed or reloaded.">
      <Button
        label="Keep my words"
        testID="restore-snapshot"
        onPress={() => start(rescue)}
      />
      {failure}
      <Button
        kind="quietDanger"
        label="Start afresh"
        testID="start-afresh"
        onPress={() => ask(() => LET_GO)}
      />
      {dialog}
    </FailurePage>
  );
};

export default Cleared;
