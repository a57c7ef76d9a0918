import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeMatch} from '../../domain/search';
import {frontOf} from '../../domain/words';
import {RADIUS, themed} from '../../theme';
import Labelled from '../ui/Labelled';
import StarButton from './StarButton';
import StatusBadge from './StatusBadge';
import Tappable from '../ui/Tappable';

/** The translation, and where the word is if a search found it outside the list. */
const detailOf = ({translation, collection, level}) =>
  collection
    ? [translation, collection, level].filter(Boolean).join(' · ')
    : translation;

/** A word in a list. `asked` is the live card's prompt, shown alone so as to keep its answer back. */
const WordRow = ({word, query, asked, onOpen}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable
        testID="word-row"
        style={styles.word}
        onPress={() => onOpen(word)}>
        <Labelled
          lang={asked ? asked.lang : 'it'}
          title={asked?.text ?? frontOf(word)}
          detail={asked ? 'On the card now' : detailOf(word)}
          note={query && describeMatch(word, query)}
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
