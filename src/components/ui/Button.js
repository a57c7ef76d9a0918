import {StyleSheet} from 'react-native';
import {FILLS, RADIUS, SIZE, themed} from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const TONES = {
  primary: 'onFill',
  destructive: 'onFill',
  outline: 'link',
  quiet: 'link',
  quietDanger: 'danger',
};

/** `waiting` ignores presses for a moment without looking disabled. */
const Button = ({
  label,
  icon,
  kind = 'primary',
  small,
  disabled,
  waiting,
  style,
  ...props
}) => {
  const styles = useStyles();
  const isSmall = small || kind.startsWith('quiet');
  const tone = disabled ? 'muted' : TONES[kind];
  return (
    <Tappable
      disabled={Boolean(disabled || waiting)}
      style={[
        styles.button,
        styles[kind],
        !isSmall && styles.large,
        disabled && styles.disabled,
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={isSmall ? 18 : 22} tone={tone} />}
      <AppText
        variant={isSmall ? 'body' : 'title'}
        tone={tone}
        bold
        center
        style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: RADIUS.button,
    },
    large: {minHeight: SIZE.button, gap: 8},
    label: {flexShrink: 1},
    primary: {backgroundColor: FILLS.blue},
    destructive: {backgroundColor: FILLS.coral},
    outline: {borderWidth: 1.5, borderColor: colors.outline},
    quiet: {paddingHorizontal: 8},
    quietDanger: {paddingHorizontal: 8},
    disabled: {backgroundColor: colors.inset, borderColor: colors.inset},
  }),
);

export default Button;
