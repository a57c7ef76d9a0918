import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import useConfirm from '../../components/hooks/useConfirm';
import useLeave from '../../components/hooks/useLeave';
import {askBeforeReload} from '../../services/reloads';

/** Asks before a form with unsaved text is left. Returns [dialog, leaveSaved]. */
const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const [dialog, confirm] = useConfirm();
  const leave = useLeave();
  const isSaved = useRef(false);
  useEffect(() => (isDirty ? askBeforeReload() : undefined), [isDirty]);
  usePreventRemove(isDirty, ({data}) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isSaved.current) {
      proceed();
    } else {
      confirm({
        title: 'Discard what you typed?',
        message: 'It has not been saved.',
        action: 'Discard',
        onConfirm: proceed,
      });
    }
  });
  const leaveSaved = (...destination) => {
    isSaved.current = true;
    leave(...destination);
  };
  return [dialog, leaveSaved];
};

export default useDiscardGuard;
