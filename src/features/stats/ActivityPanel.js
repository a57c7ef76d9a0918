import dayjs from 'dayjs';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Choices from '../../components/ui/Choices';
import Panel from '../../components/ui/Panel';
import {recentDays} from '../../domain/activity';
import {formatCount} from '../../domain/text';
import {SIZE} from '../../theme';
import {ActivityChart} from './lazyCharts';

const ROW_HEIGHT = 22;
const LARGEST_SCALE = 1.3;
const SPANS = [14, 30].map(days => ({
  value: days,
  label: `${days} days`,
  testID: `span-${days}`,
}));

const ActivityPanel = ({reviewsByDate, now}) => {
  const [span, setSpan] = useState(14);
  const {width: screenWidth, fontScale} = useWindowDimensions();
  // A phone's panel spans the screen, so its chart need not wait to be measured.
  const [width, setWidth] = useState(
    screenWidth < SIZE.card ? screenWidth - 4 * SIZE.gutter : 0,
  );
  const rowHeight = ROW_HEIGHT * Math.min(fontScale, LARGEST_SCALE);
  const days = recentDays(reviewsByDate, span, now)
    .reverse()
    .map(({date, reviews}, index) => ({
      label: index === 0 ? 'Today' : dayjs(date).format('D MMM'),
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
        style={{minHeight: (span + 1) * rowHeight}}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <ActivityChart days={days} width={width} rowHeight={rowHeight} />
        )}
      </View>
      <AppText variant="caption" tone="muted" testID="activity-total">
        {formatCount(days[0].reviews)} today · {formatCount(total)} in {span}{' '}
        days
      </AppText>
    </Panel>
  );
};

export default ActivityPanel;
