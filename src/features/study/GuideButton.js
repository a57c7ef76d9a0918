import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/ui/IconButton';

/** Opens the page about a card's tense, if it has one. */
const GuideButton = ({tense}) => {
  const navigation = useNavigation();
  return (
    tense && (
      <IconButton
        icon="help-circle-outline"
        label="About this tense"
        testID="card-guide"
        onPress={() => navigation.navigate('TenseGuide', {tense})}
      />
    )
  );
};

export default GuideButton;
