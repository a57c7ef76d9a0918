import {useNavigation} from '@react-navigation/native';
import Button from '../ui/Button';

/** The way to the daily limit, for where it has stopped a learner. */
const LimitButton = () => {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      label="Change the daily limit"
      testID="change-limit"
      onPress={() => navigation.popTo('Tabs', {screen: 'Settings'})}
    />
  );
};

export default LimitButton;
