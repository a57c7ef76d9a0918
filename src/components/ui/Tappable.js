import {Pressable, StyleSheet} from 'react-native';
import {SIZE} from '../../theme';
import {claimPress} from './DoubleTapShield';

// In a browser, React Native for Web gives Space to buttons but not to radios, switches or checkboxes.
const pressOnSpace = onPress => event => {
  if (event.key === ' ') {
    event.preventDefault();
    onPress();
  }
};

/**
 * The base of every control: a button a thumb can hit, which dims while pressed. A double tap
 * presses it once, unless it is `rapid`: made to be tapped in quick succession.
 */
const Tappable = ({style, rapid, onPress, ...props}) => (
  <Pressable
    role="button"
    onKeyDown={props.role && pressOnSpace(onPress)}
    onPress={event => (rapid || claimPress(event)) && onPress()}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: SIZE.target, minWidth: SIZE.target},
  pressed: {opacity: 0.65},
});

export default Tappable;
