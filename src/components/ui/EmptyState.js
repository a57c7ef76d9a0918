import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Bubble from './Bubble';

/** Says why there is nothing to show. Children are what to do next. */
const EmptyState = ({icon, fill, title, message, children}) => (
  <View style={styles.state}>
    <Bubble icon={icon} fill={fill} size={72} />
    <AppText variant="title" center role="heading" aria-level={2}>
      {title}
    </AppText>
    <AppText tone="muted" center>
      {message}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: 12,
    padding: 16,
  },
  actions: {alignSelf: 'stretch', gap: 10, marginTop: 8},
});

export default EmptyState;
