import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Row from './Row';
import {themed} from '../../theme';

const PILL_STARTS = [0, 20, 40, 60, 80];

const MasteryPills = ({percent}) => {
  const styles = useStyles();
  return (
    <Row gap={3}>
      {PILL_STARTS.map(start => (
        <View key={start} style={styles.pill}>
          {percent > start && (
            <View
              style={[
                styles.filled,
                {width: `${Math.min(100, (percent - start) * 5)}%`},
              ]}
            />
          )}
        </View>
      ))}
      <AppText variant="caption" tone="muted" bold style={styles.figure}>
        {percent}%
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
    filled: {flex: 1, backgroundColor: colors.marks.green},
    figure: {marginLeft: 5},
  }),
);

export default MasteryPills;
