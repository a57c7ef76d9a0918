import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {suggestedTopics} from '../../content';
import useStartStudy from '../../components/hooks/useStartStudy';
import {topicScope} from '../../domain/scopes';
import {countOf} from '../../domain/text';
import {useSettingsStore} from '../../store/settingsStore';
import {topicFill} from '../../theme';
import Section from './Section';

const QuickTopics = ({recentIds, allowance}) => {
  const level = useSettingsStore(state => state.levelFilter);
  const startStudy = useStartStudy();
  const {fontScale} = useWindowDimensions();

  return (
    <Section
      title={level ? `Start a topic · ${level}` : 'Start a topic'}
      aside={
        <AppText variant="caption" tone="muted">
          {allowance > 0
            ? `${countOf(allowance, 'new word')} left today`
            : 'New words done for today'}
        </AppText>
      }>
      <Row wrap gap={10} style={styles.tiles}>
        {suggestedTopics(recentIds).map(topic => (
          <Panel
            key={topic.id}
            testID={`quick-${topic.id}`}
            aria-label={`Study ${topic.name}`}
            style={[styles.tile, {flexBasis: 86 * fontScale}]}
            onPress={() => startStudy(topicScope(topic, level))}>
            <Bubble icon={topic.icon} fill={topicFill(topic)} size={56} />
            <AppText bold center>
              {topic.name}
            </AppText>
          </Panel>
        ))}
      </Row>
    </Section>
  );
};

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4},
});

export default QuickTopics;
