import {StyleSheet, View} from 'react-native';
import {FILLS} from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const withSquareCorner = borderRadius => ({
  borderRadius,
  borderBottomLeftRadius: 0,
});

/** The speech-bubble shape, holding an icon or a short label. */
const Bubble = ({fill = 'blue', icon, label, size = 48, testID}) => (
  <View
    testID={testID}
    style={[
      styles.bubble,
      {backgroundColor: FILLS[fill]},
      icon
        ? {width: size, height: size, ...withSquareCorner(size * 0.38)}
        : styles.badge,
    ]}>
    {icon ? (
      <Icon name={icon} size={size / 2} tone="onFill" />
    ) : (
      <AppText variant="caption" tone="onFill" bold>
        {label}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  bubble: {alignItems: 'center', justifyContent: 'center'},
  badge: {paddingHorizontal: 10, paddingVertical: 3, ...withSquareCorner(13)},
});

export default Bubble;
