import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from '../../store/sessionStore';

/** Marks the route while its session is over, so that a browser's Forward or reload begins no other. */
const useFinishedParam = () => {
  const navigation = useNavigation();
  const isMarked = Boolean(useRoute().params.finished);
  const isOver = useSession(state => state.session.queue.length === 0);
  useEffect(() => {
    if (isOver !== isMarked) {
      navigation.setParams({finished: isOver || undefined});
    }
  }, [navigation, isOver, isMarked]);
};

export default useFinishedParam;
