import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Row from './Row';
import {formatShare} from '../../domain/text';
import {FILLS, themed} from '../../theme';

const PILL = 20;
const PILL_STARTS = [0, 20, 40, 60, 80];
// A single word fills this much, so that it can be seen.
const LEAST_PERCENT = 3;

const percentOf = (part, count) =>
  part && Math.max(LEAST_PERCENT, (100 * part) / count);

/** Five pills that fill with the mastered words and then the learning ones, and the mastered share. */
const MasteryPills = ({count, mastered, learning}) => {
  const styles = useStyles();
  const masteredEnd = percentOf(mastered, count);
  const fills = [
    [masteredEnd + percentOf(learning, count), styles.learning],
    [masteredEnd, styles.mastered],
  ];
  return (
    <Row gap={3}>
      {PILL_STARTS.map(start => (
        <View
          key={start}
          style={[
            styles.pill,
            fills.findLast(([end]) => end >= start + PILL)?.[1],
          ]}>
          {fills
            .filter(([end]) => end > start && end < start + PILL)
            .map(([end, fill], layer) => (
              <View
                key={layer}
                style={[
                  styles.part,
                  fill,
                  {width: `${(100 * (end - start)) / PILL}%`},
                ]}
              />
            ))}
        </View>
      ))}
      <AppText variant="caption" tone="muted" bold style={styles.figure}>
        {formatShare(mastered, count)}
      </AppText>
    </Row>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    pill: {
      flex: 1,
      height: 8,
      borderRadius: 4,
      overflow: 'hidden',
      backgroundColor: colors.track,
    },
    part: {position: 'absolute', height: '100%'},
    learning: {backgroundColor: FILLS.yellow},
    mastered: {backgroundColor: colors.marks.green},
    figure: {marginLeft: 5},
  }),
);

export default MasteryPills;
