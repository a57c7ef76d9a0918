import {useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';

/** Whether the window has a tablet's room both ways, which a phone on its side has not. */
const useIsTablet = () => {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= SIZE.card;
};

export default useIsTablet;
