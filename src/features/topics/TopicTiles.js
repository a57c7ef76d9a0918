import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {TOPICS} from '../../content';
import {SIZE} from '../../theme';
import TopicTile from './TopicTile';

const TILE_WIDTH = 140;
// These divide twenty, so the last row is full.
const COLUMN_COUNTS = [4, 2];

const TopicTiles = ({totals}) => {
  const {width, fontScale} = useWindowDimensions();
  const room = Math.min(width, SIZE.tab) - 2 * SIZE.gutter;
  const columns =
    COLUMN_COUNTS.find(count => count * TILE_WIDTH * fontScale <= room) ?? 1;
  return (
    <View style={styles.grid}>
      {TOPICS.map(topic => (
        <View
          key={topic.id}
          style={[styles.cell, {width: `${100 / columns}%`}]}>
          <TopicTile topic={topic} {...totals[topic.id]} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -5},
  cell: {padding: 5},
});

export default TopicTiles;
