import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';
import useHasDrawn from '../hooks/useHasDrawn';

const TILE_WIDTH = 140;
const TILE_HEIGHT = 170;

/** Lays its keyed children out in the first of `columnCounts` that fits, or else in one column. */
const TileGrid = ({columnCounts, children}) => {
  const {width, height, fontScale} = useWindowDimensions();
  const room = Math.min(width, SIZE.page) - 2 * SIZE.gutter;
  const columns =
    columnCounts.find(count => count * TILE_WIDTH * fontScale <= room) ?? 1;
  // Those out of sight wait for a later frame.
  const shown = useHasDrawn()
    ? children.length
    : columns * Math.ceil(height / TILE_HEIGHT);
  return (
    <View style={styles.grid}>
      {children.slice(0, shown).map(tile => (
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
