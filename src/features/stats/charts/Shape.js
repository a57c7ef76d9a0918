import {Path} from 'react-native-svg';

/** Stands in for victory-native's own path, which gives the browser props that only phones know. */
const Shape = ({d, transform, style: {fill, stroke}}) => (
  <Path d={d} transform={transform} fill={fill} stroke={stroke} />
);

export default Shape;
