import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import ProgressTile from '../../components/ui/ProgressTile';
import {topicFill} from '../../theme';

const TopicTile = ({topic, ...totals}) => {
  const navigation = useNavigation();
  return (
    <ProgressTile
      testID={`topic-${topic.id}`}
      title={topic.name}
      bubble={{icon: topic.icon, fill: topicFill(topic)}}
      noun="word"
      {...totals}
      onPress={() => navigation.navigate('TopicDetail', {topicId: topic.id})}
    />
  );
};

export default memo(TopicTile);
