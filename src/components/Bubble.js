import {StyleSheet, View} from 'react-native';
import {FILLS} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** The speech-bubble shape, holding an icon or a short label. */
const Bubble = ({fill = 'blue', icon, label, size = 48, testID}) => (
  <View
    testID={testID}
    style={[
      styles.bubble,
      {backgroundColor: FILLS[fill]},
      icon
        ? {width: size, height: size, borderRadius: size * 0.4}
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
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: 0,
  },
  badge: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: 13},
});

export default Bubble;
