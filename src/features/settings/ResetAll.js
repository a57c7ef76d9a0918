import useReplacing from '../../components/backup/useReplacing';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import {resetAllProgress} from '../../store/backups';
import {showToast} from '../../store/toastStore';

const QUESTION = {
  title: 'Reset all progress?',
  message:
    'Every word becomes new again, and your review history and streak are cleared. Your lists, favourites and settings stay. You can bring your progress back from Snapshots in Settings.',
  action: 'Reset',
  job: async onProgress => {
    await resetAllProgress(onProgress);
    showToast('All progress was reset');
  },
};

const ResetAll = () => {
  const {ask, dialog, failure} = useReplacing('Resetting…');
  return (
    <Panel>
      <Button
        kind="quietDanger"
        label="Reset all progress"
        testID="reset-all"
        onPress={() => ask(() => QUESTION)}
      />
      {failure}
      {dialog}
    </Panel>
  );
};

export default ResetAll;
