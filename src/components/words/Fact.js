import {StyleSheet, View} from 'react-native';
import {RADIUS, themed} from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** An inset box of grammar under a small label. `aside` sits opposite the label. */
const Fact = ({label, aside, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      {label && (
        <Row wrap style={styles.labels}>
          <AppText variant="caption" tone="muted" bold>
            {label}
          </AppText>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    fact: {
      gap: 2,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.row,
      backgroundColor: colors.inset,
    },
    labels: {justifyContent: 'space-between', rowGap: 0},
  }),
);

export default Fact;
