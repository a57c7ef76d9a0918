import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {countOf} from '../../domain/text';
import {topicFill} from '../../theme';
import MasteryPills from './MasteryPills';

const TopicTile = ({topic, count = 0, mastered = 0, learning = 0, due = 0}) => {
  const navigation = useNavigation();
  // Rounded down, so that 100% means every word.
  const percent = count && Math.floor((100 * mastered) / count);
  const news =
    (due > 0 && `${due} due`) || (learning > 0 && `${learning} learning`);
  const words = countOf(count, 'word');
  return (
    <Panel
      testID={`topic-${topic.id}`}
      aria-label={`${topic.name}, ${words}, ${percent}% mastered${news ? `, ${news}` : ''}`}
      style={styles.tile}
      onPress={() => navigation.navigate('TopicDetail', {topicId: topic.id})}>
      <Row style={styles.top}>
        <Bubble icon={topic.icon} fill={topicFill(topic)} />
        {news && (
          <AppText
            variant="caption"
            tone={due > 0 ? 'link' : 'muted'}
            bold={due > 0}
            style={styles.news}>
            {news}
          </AppText>
        )}
      </Row>
      <Labelled title={topic.name} detail={words} />
      <MasteryPills percent={percent} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 8, padding: 14},
  news: {flexShrink: 1, textAlign: 'right'},
  top: {alignItems: 'flex-start', justifyContent: 'space-between', gap: 2},
});

export default memo(TopicTile);
