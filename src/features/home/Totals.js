import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';

const Total = ({label, count, icon, fill, testID}) => (
  <Panel row accessible style={styles.total}>
    <Bubble icon={icon} fill={fill} size={36} />
    <View>
      <AppText variant="title" testID={testID}>
        {count}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  </Panel>
);

const Totals = ({counts}) => (
  <Row wrap gap={10}>
    <Total
      label="Learned"
      count={counts.mastered}
      icon="ribbon"
      fill="green"
      testID="learned-count"
    />
    <Total
      label="In progress"
      count={counts.learning}
      icon="trending-up"
      fill="yellow"
      testID="in-progress-count"
    />
  </Row>
);

const styles = StyleSheet.create({
  total: {flexGrow: 1, minWidth: '48%', gap: 8, padding: 10, paddingLeft: 12},
});

export default Totals;
