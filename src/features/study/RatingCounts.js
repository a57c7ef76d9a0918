import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import {summaryOf} from '../../domain/session';
import {FILLS} from '../../theme';
import {ratingLook, ratingsOffered} from './ratingLook';

const RatingCounts = ({session}) => {
  const {counts} = summaryOf(session);
  return (
    <Row wrap gap={6} style={styles.counts}>
      {ratingsOffered(session.practice).map(rating => {
        const {label, fill} = ratingLook(rating, session.practice);
        return (
          <View
            key={rating}
            accessible
            style={[styles.count, {borderColor: FILLS[fill]}]}>
            <AppText variant="figure" testID={`count-${rating}`}>
              {counts[rating]}
            </AppText>
            <AppText variant="caption" tone="muted" bold>
              {label}
            </AppText>
          </View>
        );
      })}
    </Row>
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
