import Svg from 'react-native-svg';
import {Slice} from 'victory-native/lib/components/victory-primitives/slice';
import Shape from './Shape';

const sum = slices => slices.reduce((total, {count}) => total + count, 0);

/** `slices` are {count, fill, edge}. */
const StatusDonut = ({slices, size}) => {
  const shown = slices.filter(({count}) => count > 0);
  const angleAt = index => (360 * sum(shown.slice(0, index))) / sum(shown);
  return (
    <Svg width={size} height={size}>
      {shown.map(({fill, edge}, index) => (
        <Slice
          key={fill}
          origin={{x: size / 2, y: size / 2}}
          radius={size / 2 - 2}
          innerRadius={size * 0.3}
          cornerRadius={0}
          sliceStartAngle={angleAt(index)}
          sliceEndAngle={angleAt(index + 1)}
          style={{fill, stroke: edge}}
          pathComponent={<Shape />}
        />
      ))}
    </Svg>
  );
};

export default StatusDonut;
