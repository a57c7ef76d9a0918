import {useNavigation} from '@react-navigation/native';
import {useSessionStore} from './sessionStore';
import {showToast} from './toastStore';

/** Returns a function that opens Study on a promised plan, flipped if asked. */
export const useStartStudy = () => {
  const navigation = useNavigation();
  return async (planning, flipped) => {
    const plan = await planning.catch(() => null);
    if (!plan?.card) {
      showToast(
        plan
          ? 'Nothing to study here right now.'
          : 'Could not open the cards. Try again.',
      );
      return;
    }
    useSessionStore.getState().begin(plan, flipped);
    navigation.navigate('Study');
  };
};
