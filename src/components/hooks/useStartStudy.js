import {useNavigation} from '@react-navigation/native';

let prepared = null;

/** The {plan, flipped} that the screen before has ready, so that Study need not load its own. */
export const takePrepared = () => {
  const taken = prepared;
  prepared = null;
  return taken;
};

export const studyParams = (scope, practice) => ({
  scopeId: scope.id,
  ...(practice && {practice}),
});

/** Returns `(scope, {practice, plan, flipped})`, which opens Study. */
const useStartStudy = () => {
  const navigation = useNavigation();
  return (scope, {practice, plan, flipped} = {}) => {
    if (navigation.isFocused()) {
      prepared = plan ? {plan, flipped} : null;
      navigation.navigate('Study', studyParams(scope, practice));
    }
  };
};

export default useStartStudy;
