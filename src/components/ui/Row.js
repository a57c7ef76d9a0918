import {StyleSheet, View} from 'react-native';

/** Children side by side. With `wrap`, those that do not fit go under the others. */
const Row = ({gap = 8, wrap, style, ...props}) => (
  <View style={[styles.row, wrap && styles.wrap, {gap}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});

export default Row;
