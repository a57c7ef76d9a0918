import {Pressable, StyleSheet} from 'react-native';
import {SIZE} from '../theme';

/** The base of every control: a button a thumb can hit, which dims while pressed. */
const Tappable = ({style, ...props}) => (
  <Pressable
    role="button"
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: SIZE.target, minWidth: SIZE.target},
  pressed: {opacity: 0.65},
});

export default Tappable;
