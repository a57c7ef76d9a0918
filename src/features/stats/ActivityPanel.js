import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Choices from '../../components/ui/Choices';
import Panel from '../../components/ui/Panel';
import {recentDays} from '../../domain/activity';
import {formatCount} from '../../domain/text';
import {ActivityChart} from './lazyCharts';

const HEIGHT = 180;
const SPANS = [14, 30].map(days => ({
  value: days,
  label: `${days} days`,
  testID: `span-${days}`,
}));

const ActivityPanel = ({reviewsByDate, now}) => {
  const [span, setSpan] = useState(14);
  const [width, setWidth] = useState(0);
  const days = recentDays(reviewsByDate, span, now).map(({date, reviews}) => ({
    label: dayjs(date).format('D MMM'),
    reviews,
  }));
  const total = days.reduce((sum, day) => sum + day.reviews, 0);
  const spoken = days
    .filter(day => day.reviews > 0)
    .map(day => `${day.label}: ${day.reviews}`);
  return (
    <Panel title="Daily reviews">
      <Choices
        label="Period"
        hideLabel
        options={SPANS}
        value={span}
        onChange={setSpan}
      />
      <View
        accessible
        role="img"
        aria-label={`Reviews by day. ${spoken.join(', ') || 'None'}.`}
        testID="activity-chart"
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <ActivityChart days={days} width={width} height={HEIGHT} />
        )}
      </View>
      <AppText variant="caption" tone="muted" testID="activity-total">
        {formatCount(days.at(-1).reviews)} today · {formatCount(total)} in{' '}
        {span} days
      </AppText>
    </Panel>
  );
};

const styles = StyleSheet.create({chart: {minHeight: HEIGHT}});

export default ActivityPanel;
