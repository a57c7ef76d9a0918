import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText, {LargeType} from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {TOTAL_LOOKS} from '../../theme';

const Total = ({status, counts, testID}) => {
  const navigation = useNavigation();
  const isLarge = useContext(LargeType);
  const {label, icon, fill} = TOTAL_LOOKS[status];
  return (
    <Panel
      row
      testID={`open-${status}`}
      style={[styles.total, isLarge && styles.large]}
      onPress={() => navigation.navigate('StatusWords', {status})}>
      <Bubble icon={icon} fill={fill} size={isLarge ? 56 : 36} />
      <View>
        <AppText variant="title" testID={testID}>
          {counts[status]}
        </AppText>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      </View>
    </Panel>
  );
};

const Totals = ({counts}) => (
  <Row wrap gap={10}>
    <Total status="mastered" counts={counts} testID="learned-count" />
    <Total status="learning" counts={counts} testID="in-progress-count" />
  </Row>
);

const styles = StyleSheet.create({
  total: {flexGrow: 1, minWidth: '48%', gap: 8, padding: 10, paddingLeft: 12},
  large: {gap: 16, paddingVertical: 28, paddingLeft: 24},
});

export default Totals;
