import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {formatCount} from '../../domain/text';
import {FILLS, STATUS_LOOKS, useColors} from '../../theme';
import {StatusDonut} from './lazyCharts';

const DONUT = 132;

const StatusPanel = ({byStatus}) => {
  const {marks} = useColors();
  const slices = Object.entries(STATUS_LOOKS).map(
    ([status, {label, fill}]) => ({
      status,
      label,
      count: byStatus[status],
      fill: FILLS[fill],
      edge: marks[fill],
    }),
  );
  return (
    <Panel title="Words by status">
      <Row wrap gap={20} style={styles.both}>
        <View aria-hidden testID="status-donut" style={styles.donut}>
          <StatusDonut slices={slices} size={DONUT} />
        </View>
        <View style={styles.legend}>
          {slices.map(({status, label, count, fill, edge}) => (
            <Row key={status} accessible>
              <View
                style={[styles.key, {backgroundColor: fill, borderColor: edge}]}
              />
              <AppText style={styles.label}>{label}</AppText>
              <AppText bold testID={`status-${status}`}>
                {formatCount(count)}
              </AppText>
            </Row>
          ))}
        </View>
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  both: {justifyContent: 'center'},
  donut: {minWidth: DONUT, minHeight: DONUT},
  legend: {flexGrow: 1, maxWidth: 300, gap: 10},
  key: {width: 14, height: 14, borderRadius: 7, borderWidth: 1},
  label: {flexGrow: 1},
});

export default StatusPanel;
