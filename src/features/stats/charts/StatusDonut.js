import Svg from 'react-native-svg';
import {VictoryPie} from 'victory-native/lib/components/victory-pie';
import {Slice} from 'victory-native/lib/components/victory-primitives/slice';

import Shape from './Shape';

/** `slices` are {count, color}. */
const StatusDonut = ({slices, size}) => {
  const shown = slices.filter(({count}) => count > 0);
  return (
    <Svg width={size} height={size}>
      <VictoryPie
        standalone={false}
        width={size}
        height={size}
        padding={2}
        innerRadius={size * 0.3}
        data={shown.map(({count}) => ({y: count}))}
        colorScale={shown.map(({color}) => color)}
        labels={() => null}
        dataComponent={<Slice pathComponent={<Shape />} />}
      />
    </Svg>
  );
};

export default StatusDonut;
