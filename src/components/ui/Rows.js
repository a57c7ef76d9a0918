import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {SIZE} from '../../theme';
import ListCell from './ListCell';

const STAY_PUT = {disabled: true};
// FlashList would add two rows at a time, and lay the page out after each pair.
const A_SCREENFUL = {initialDrawBatchSize: 12};
const Gap = () => <View style={styles.gap} />;

/** A list of any length in a `fixed` screen. It draws only the rows in view, under its `header`. */
const Rows = ({header, ...props}) => (
  <FlashList
    maintainVisibleContentPosition={STAY_PUT}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    overrideProps={A_SCREENFUL}
    drawDistance={120}
    CellRendererComponent={ListCell}
    ItemSeparatorComponent={Gap}
    ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter},
  header: {gap: 16, paddingTop: 4, paddingBottom: 12},
  gap: {height: 6},
});

export default Rows;
