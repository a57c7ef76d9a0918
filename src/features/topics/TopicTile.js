import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import ProgressTile from '../../components/ui/ProgressTile';
import {topicScope} from '../../domain/scopes';
import {planQueryOf} from '../../store/plans';
import {runQuery} from '../../store/queries';
import {topicFill} from '../../theme';

const TopicTile = ({topic, level, ...totals}) => {
  const navigation = useNavigation();
  // With its plan at hand, the topic's screen draws once, card and all.
  const handlePress = async () => {
    await runQuery(planQueryOf(topicScope(topic, level)));
    if (navigation.isFocused()) {
      navigation.navigate('TopicDetail', {topicId: topic.id});
    }
  };
  return (
    <ProgressTile
      testID={`topic-${topic.id}`}
      title={topic.name}
      bubble={{icon: topic.icon, fill: topicFill(topic)}}
      noun="word"
      {...totals}
      onPress={handlePress}
    />
  );
};

export default memo(TopicTile);
