import {StyleSheet, useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';
import AppText from '../ui/AppText';

const SMALLEST = 18;
const LETTER_WIDTH = 0.56;
const MARGINS = 80;
const ON_TABLETS = 1.3;

/** A card's main text, as large as fits: long text steps down, and words break only as a last resort. */
const Headword = ({text, largest = 46, ...props}) => {
  const {width, height, fontScale} = useWindowDimensions();
  const room =
    (Math.min(width, SIZE.card) - MARGINS) / LETTER_WIDTH / fontScale;
  const longestWord = Math.max(...text.split(' ').map(word => word.length));
  const fitting = Math.min(
    Math.min(width, height) >= SIZE.card ? largest * ON_TABLETS : largest,
    room / longestWord,
    (room * 1.8) / text.length,
  );
  return (
    <AppText
      bold
      center
      style={[styles.text, {fontSize: Math.max(SMALLEST, Math.floor(fitting))}]}
      {...props}>
      {text}
    </AppText>
  );
};

const styles = StyleSheet.create({text: {alignSelf: 'stretch'}});

export default Headword;
