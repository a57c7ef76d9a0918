import {useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText, {LargeType} from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {suggestedTopics} from '../../content';
import useStartStudy from '../../components/hooks/useStartStudy';
import {listScope, topicScope} from '../../domain/scopes';
import {countOf} from '../../domain/text';
import {useSettingsStore} from '../../store/settingsStore';
import {LIST_LOOK, topicFill} from '../../theme';
import Section from './Section';

const describeAllowance = ({allowance, counts}) => {
  if (counts.hasBacklog) {
    return 'Reviews first, then new words';
  }
  return allowance > 0
    ? `${countOf(allowance, 'new word')} left today`
    : 'New words done for today';
};

/** Three ways straight into a session: the topics studied last, and the list studied last. */
const QuickStarts = ({recentIds, recentList, ...today}) => {
  const level = useSettingsStore(state => state.levelFilter);
  const startStudy = useStartStudy();
  const {fontScale} = useWindowDimensions();
  const isLarge = useContext(LargeType);
  const starts = suggestedTopics(recentIds).map(topic => ({
    ...topic,
    fill: topicFill(topic),
    scope: topicScope(topic, level),
  }));
  if (recentList) {
    starts.pop();
    starts.splice(Math.min(recentIds.indexOf(recentList.id), 2), 0, {
      ...recentList,
      ...LIST_LOOK,
      id: 'list',
      scope: listScope(recentList),
    });
  }

  return (
    <Section
      title={level ? `Start a topic · ${level}` : 'Start a topic'}
      aside={
        <AppText variant="caption" tone="muted" testID="allowance">
          {describeAllowance(today)}
        </AppText>
      }>
      <Row wrap gap={10} style={styles.tiles}>
        {starts.map(({id, name, icon, fill, scope}) => (
          <Panel
            key={id}
            testID={`quick-${id}`}
            aria-label={`Study ${name}`}
            style={[
              styles.tile,
              isLarge && styles.large,
              {flexBasis: 86 * fontScale},
            ]}
            onPress={() => startStudy(scope)}>
            <Bubble icon={icon} fill={fill} size={isLarge ? 96 : 56} />
            <AppText bold center numberOfLines={2}>
              {name}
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
  large: {gap: 16, paddingVertical: 44},
});

export default QuickStarts;
