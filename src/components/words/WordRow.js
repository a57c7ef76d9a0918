import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {frontOf} from '../../domain/words';
import {RADIUS, themed} from '../../theme';
import Labelled from '../ui/Labelled';
import StarButton from './StarButton';
import StatusBadge from './StatusBadge';
import Tappable from '../ui/Tappable';

/** A word in a list. `concealed` keeps back the answer of the live card. */
const WordRow = ({word, concealed, onOpen}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable
        testID="word-row"
        style={styles.word}
        onPress={() => onOpen(word)}>
        <Labelled
          lang="it"
          title={frontOf(word)}
          detail={concealed ? 'On the card now' : word.translation}
        />
        <StatusBadge status={word.status} />
      </Tappable>
      <StarButton word={word} testID="row-star" />
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 4,
      borderRadius: RADIUS.row,
      backgroundColor: colors.card,
    },
    word: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingVertical: 9,
      paddingLeft: 14,
    },
  }),
);

export default memo(WordRow);
