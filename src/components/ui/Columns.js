import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';

/** Two groups of panels: side by side where the screen is wide, unless `stacked`, and else one under the other. */
const Columns = ({first, second, gap = 12, stacked}) => {
  const {width, fontScale} = useWindowDimensions();
  const isWide = !stacked && width >= SIZE.twoColumns * fontScale;
  const column = [{gap}, isWide && styles.column];
  return (
    <View style={[{gap}, isWide && styles.columns]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
