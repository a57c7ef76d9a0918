import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import useHasDrawn from '../../components/hooks/useHasDrawn';
import Button from '../../components/ui/Button';
import WordRow from '../../components/words/WordRow';
import {RADIUS} from '../../theme';

const TRAY = 96;

const SwipeableWord = ({word, query, onOpen, onDelete}) => {
  const [swiped, setSwiped] = useState(false);
  const [open, setOpen] = useState(false);
  // Setting up the gesture costs more than the row, so it waits until the row shows.
  if (!useHasDrawn()) {
    return <WordRow word={word} query={query} onOpen={onOpen} />;
  }
  return (
    <Swipeable
      testID="swipeable-word"
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillOpen={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
      // The row gives way instead of leaving the screen, so the word stays beside its Delete.
      childrenContainerStyle={open && styles.beside}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View style={styles.tray}>
          {swiped && (
            <Button
              kind="destructive"
              small
              label="Delete"
              testID="swipe-delete"
              style={styles.delete}
              onPress={() => onDelete(word)}
            />
          )}
        </View>
      )}>
      {/* A swipe with a mouse ends in a click on the row. */}
      <WordRow word={word} query={query} onOpen={swiped ? () => {} : onOpen} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  beside: {paddingLeft: TRAY},
  tray: {width: TRAY, paddingLeft: 6},
  delete: {flex: 1, paddingHorizontal: 0, borderRadius: RADIUS.row},
});

export default SwipeableWord;
