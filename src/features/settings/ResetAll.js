import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import useConfirm from '../../components/hooks/useConfirm';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {resetAllProgress} from '../../db/progress';
import {tryToSave, showToast} from '../../store/toastStore';

const ResetAll = () => {
  const [dialog, confirm] = useConfirm();
  const [reset, resetting] = useSingleFlight(async () => {
    if (await tryToSave(resetAllProgress())) {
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
