import Button from '../../components/Button';
import Panel from '../../components/Panel';
import useConfirm from '../../components/useConfirm';
import useSingleFlight from '../../components/useSingleFlight';
import {resetAllProgress} from '../../db/progress';
import {saved, showToast} from '../../store/toastStore';

const ResetAll = () => {
  const [dialog, confirm] = useConfirm();
  const [reset, resetting] = useSingleFlight(async () => {
    if (await saved(resetAllProgress())) {
      showToast('All progress was reset');
    }
  });
  const handlePress = () =>
    confirm({
      title: 'Reset all progress?',
      message:
        'Every word becomes new again, and your review history and streak are cleared for good. Your lists, favourites and settings stay.',
      action: 'Reset',
      onConfirm: reset,
    });
  return (
    <Panel>
      <Button
        kind="quietDanger"
        label={resetting ? 'Resetting…' : 'Reset all progress'}
        testID="reset-all"
        disabled={resetting}
        onPress={handlePress}
      />
      {dialog}
    </Panel>
  );
};

export default ResetAll;
