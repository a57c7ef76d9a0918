import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Tappable from './Tappable';

const IconButton = ({icon, label, tone = 'link', size, style, ...props}) => (
  <Tappable
    aria-label={label}
    style={[styles.button, props.disabled && styles.disabled, style]}
    {...props}>
    <Icon name={icon} tone={tone} size={size} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.35},
});

export default IconButton;
