import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Button from '../../components/Button';
import WordRow from '../../components/WordRow';
import {RADIUS} from '../../theme';

const SwipeableWord = ({word, onOpen, onDelete}) => {
  const [swiped, setSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <Button
          kind="destructive"
          small
          label="Delete"
          testID="swipe-delete"
          aria-hidden={!swiped}
          waiting={!swiped}
          style={styles.delete}
          onPress={() => onDelete(word)}
        />
      )}>
      {/* A swipe with a mouse ends in a click on the row. */}
      <WordRow word={word} onOpen={swiped ? () => {} : onOpen} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  delete: {marginLeft: 6, borderRadius: RADIUS.row},
});

export default SwipeableWord;
