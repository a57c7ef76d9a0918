import Svg, {Line, Text} from 'react-native-svg';
import {VictoryBar} from 'victory-native/lib/components/victory-bar';
import {Bar} from 'victory-native/lib/components/victory-primitives/bar';
import {FONTS, useColors} from '../../../theme';
import Shape from './Shape';

const AXIS = 24;

const Label = ({x, y, text, textAnchor = 'middle'}) => (
  <Text
    x={x}
    y={y - 5}
    textAnchor={textAnchor}
    fill={useColors().muted}
    fontFamily={FONTS.bold}
    fontSize={12}>
    {text}
  </Text>
);

/** `days` are {label, reviews}, today last. Bars carry their figure where there is room for it. */
const ActivityChart = ({days, width, height}) => {
  const colors = useColors();
  const most = Math.max(1, ...days.map(day => day.reviews));
  const slot = width / days.length;
  const peak = days.findLastIndex(day => day.reviews === most);
  const fitsAll = slot >= String(most).length * 7.5 + 2;
  const last = days.length - 1;
  const middle = Math.floor(last / 2);
  const isLabelled = index =>
    fitsAll || index === last || (index === peak && last - peak > 2);
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        standalone={false}
        width={width}
        height={height}
        padding={{top: AXIS, bottom: AXIS, left: 6, right: 6}}
        domain={{x: [-0.5, last + 0.5], y: [0, most]}}
        data={days
          .map(({reviews}, x) => ({
            x,
            y: reviews,
            label: isLabelled(x) ? String(reviews) : '',
          }))
          .filter(({y}) => y > 0)}
        barWidth={slot * 0.62}
        cornerRadius={{top: Math.min(3, slot * 0.2)}}

        dataComponent={<Bar pathComponent={<Shape />} />}
        labelComponent={<Label />}
        style={{data: {fill: colors.marks.blue}}}
      />
      <Line
        x1={0}
        x2={width}
        y1={height - AXIS}
        y2={height - AXIS}
        stroke={colors.outline}
      />
      <Label x={0} y={height} text={days[0].label} textAnchor="start" />
      <Label x={(middle + 0.5) * slot} y={height} text={days[middle].label} />
      <Label x={width} y={height} text="Today" textAnchor="end" />
    </Svg>
  );
};

export default ActivityChart;
