import {StyleSheet} from 'react-native';
import {countOf, formatShare} from '../../domain/text';
import AppText from './AppText';
import Bubble from './Bubble';
import Labelled from './Labelled';
import MasteryPills from './MasteryPills';
import Panel from './Panel';
import Row from './Row';

/** A topic or a tense: its `bubble`, its `count` of a `noun`, and how far the learner is. */
const ProgressTile = ({
  title,
  bubble,
  noun,
  count = 0,
  mastered = 0,
  learning = 0,
  due = 0,
  isPaused,
  ...props
}) => {
  const share = `${formatShare(mastered, count)} mastered`;
  const news =
    (isPaused && 'Paused') ||
    (due > 0 && `${due} due`) ||
    (learning > 0 && `${learning} learning`);
  const size = countOf(count, noun);
  return (
    <Panel
      aria-label={[title, bubble.label, size, share, news]
        .filter(Boolean)
        .join(', ')}
      style={styles.tile}
      {...props}>
      <Row style={styles.top}>
        <Bubble {...bubble} />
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
      <Labelled title={title} detail={size} />
      <MasteryPills count={count} mastered={mastered} learning={learning} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 8, padding: 14},
  news: {flexShrink: 1, textAlign: 'right'},
  top: {alignItems: 'flex-start', justifyContent: 'space-between', gap: 2},
});

export default ProgressTile;
