import {useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {SIZE, TYPE, TYPE_ON_TABLETS} from '../../theme';
import useIsSideways from '../hooks/useIsSideways';
import AppText, {LargeType} from '../ui/AppText';
import Letters from '../words/Letters';

const LETTER_WIDTH = 0.56;
const MARGINS = 80;
// A phrase shrinks as far as this to stay on one line.
const WRAPS_AT = 32;

/**
 * A card's main text, in the type of `variant` where that fits: long text steps down, and words
 * break only as a last resort.
 */
const Headword = ({text, stress, marks, variant = 'headword', ...props}) => {
  const {width, fontScale} = useWindowDimensions();
  const scale = useContext(LargeType) ? TYPE_ON_TABLETS : 1;
  const cardWidth = Math.min(useIsSideways() ? width / 2 : width, SIZE.card);
  const room = (cardWidth - MARGINS) / LETTER_WIDTH / fontScale;
  const longestWord = Math.max(...text.split(' ').map(word => word.length));
  const fitting = Math.min(
    TYPE[variant].fontSize * scale,
    room / longestWord,
    Math.max(room / text.length, WRAPS_AT * scale),
    (room * 1.8) / text.length,
  );
  const fontSize = Math.max(TYPE.body.fontSize, Math.floor(fitting));
  return (
    <AppText bold center style={[styles.text, {fontSize}]} {...props}>
      <Letters text={text} stress={stress} marks={marks} />
    </AppText>
  );
};

const styles = StyleSheet.create({text: {alignSelf: 'stretch'}});

export default Headword;
