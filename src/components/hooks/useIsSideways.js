import {useWindowDimensions} from 'react-native';

const STACKED_FROM = 480;

/** Whether this is a phone on its side, which has no height for buttons under a card. */
const useIsSideways = () => {
  const {width, height} = useWindowDimensions();
  return height < STACKED_FROM && width > STACKED_FROM;
};

export default useIsSideways;
