import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import {FILLS, RATING_FILLS} from '../../theme';

const MARKS = {
  markMastered: 'marked mastered',
  markLearning: 'marked learning',
};

/** `counts` of each action. The ratings, with their `labels`, show only where there were some. */
const RatingCounts = ({counts, labels}) => {
  const ratings = Object.keys(labels);
  const marks = Object.keys(MARKS)
    .filter(mark => counts[mark])
    .map(mark => `${counts[mark]} ${MARKS[mark]}`);
  return (
    <>
      {ratings.some(rating => counts[rating]) && (
        <Row wrap gap={6} style={styles.counts}>
          {ratings.map(rating => (
            <View
              key={rating}
              accessible
              style={[
                styles.count,
                {borderColor: FILLS[RATING_FILLS[rating]]},
              ]}>
              <AppText variant="figure" testID={`count-${rating}`}>
                {counts[rating] ?? 0}
              </AppText>
              <AppText variant="caption" tone="muted" bold>
                {labels[rating]}
              </AppText>
            </View>
          ))}
        </Row>
      )}
      {marks.length > 0 && (
        <AppText bold center testID="count-marks">
          {marks.join(' · ')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  counts: {alignSelf: 'stretch'},
  count: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingBottom: 6,
    borderBottomWidth: 5,
  },
});

export default RatingCounts;
