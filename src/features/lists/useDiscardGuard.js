import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import useConfirm from '../../components/useConfirm';

/** Asks before a form with unsaved text is left. Returns [dialog, markSaved]. */
const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const [dialog, confirm] = useConfirm();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({data}) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved.current) {
      leave();
    } else {
      confirm({
        title: 'Discard what you typed?',
        message: 'It has not been saved.',
        action: 'Discard',
        onConfirm: leave,
      });
    }
  });
  const markSaved = () => {
    isSaved.current = true;
  };
  return [dialog, markSaved];
};

export default useDiscardGuard;
