import {Fragment} from 'react';
import Svg, {Line, Text} from 'react-native-svg';
import {Bar} from 'victory-native/lib/components/victory-primitives/bar';
import {axisTicks} from '../../../domain/activity';
import {formatCount} from '../../../domain/text';
import {FONTS, useColors} from '../../../theme';
import Shape from './Shape';

// As shares of a row's height.
const TYPE = 0.6;
const LETTER = TYPE * 0.62;
const BAR = 0.6;
const GAP = 0.3;
const DATE = 2.5;

/**
 * A row for each of `days` ({label, reviews}) under the axis. The bars lie on their sides,
 * since no phone is wide enough for 30 figures in a line.
 */
const ActivityChart = ({days, width, rowHeight}) => {
  const colors = useColors();
  const ticks = axisTicks(Math.max(...days.map(day => day.reviews)));
  const end = ticks.at(-1);
  const height = (days.length + 1) * rowHeight;
  const gap = GAP * rowHeight;
  const left = DATE * rowHeight;
  const figure = formatCount(end).length * LETTER * rowHeight;
  const xOf = reviews =>
    left + (reviews / end) * (width - left - figure - 2 * gap);
  const write = (row, x, text, props) => (
    <Text
      x={x}
      y={(row + 0.7) * rowHeight}
      fill={colors.muted}
      fontFamily={FONTS.medium}
      fontSize={TYPE * rowHeight}
      textAnchor="end"
      {...props}>
      {text}
    </Text>
  );
  return (
    <Svg width={width} height={height}>
      {ticks.map(tick => (
        <Fragment key={tick}>
          {write(0, xOf(tick), formatCount(tick), {textAnchor: 'middle'})}
          <Line
            x1={xOf(tick)}
            x2={xOf(tick)}
            y1={rowHeight}
            y2={height}
            stroke={tick === 0 ? colors.outline : colors.track}
          />
        </Fragment>
      ))}
      {days.map(({label, reviews}, index) => (
        <Fragment key={label}>
          {write(index + 1, left - gap, label)}
          {reviews > 0 && (
            <Bar
              horizontal
              x0={left}
              x={Math.max(left + 2, xOf(reviews))}
              y={(index + 1.5) * rowHeight}
              barWidth={BAR * rowHeight}
              cornerRadius={{top: 2}}
              style={{fill: colors.marks.blue}}
              pathComponent={<Shape />}
            />
          )}
          {write(
            index + 1,
            width,
            formatCount(reviews),
            reviews > 0 && {
              fill: colors.text,
              fontFamily: FONTS.bold,
            },
          )}
        </Fragment>
      ))}
    </Svg>
  );
};

export default ActivityChart;
