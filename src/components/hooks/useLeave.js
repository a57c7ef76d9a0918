import {useNavigation} from '@react-navigation/native';

/**
 * Returns a function that closes this screen, or swaps it for `route`, after a save.
 * If the learner has already left during the save, it does nothing.
 */
const useLeave = () => {
  const navigation = useNavigation();
  return (route, params) => {
    if (navigation.isFocused()) {
      route ? navigation.replace(route, params) : navigation.goBack();
    }
  };
};

export default useLeave;
