import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';

const TILE_WIDTH = 140;

/** Lays its keyed children out in the first of `columnCounts` that fits, or else in one column. */
const TileGrid = ({columnCounts, children}) => {
  const {width, fontScale} = useWindowDimensions();
  const room = Math.min(width, SIZE.page) - 2 * SIZE.gutter;
  const columns =
    columnCounts.find(count => count * TILE_WIDTH * fontScale <= room) ?? 1;
  return (
    <View style={styles.grid}>
      {children.map(tile => (
        <View
          key={tile.key}
          style={[styles.cell, {width: `${100 / columns}%`}]}>
          {tile}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -5},
  cell: {padding: 5},
});

export default TileGrid;
