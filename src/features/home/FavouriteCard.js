import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Tappable from '../../components/ui/Tappable';
import {frontOf} from '../../domain/words';
import {RADIUS, themed} from '../../theme';

export const LEAST_WIDTH = 140;
// The cards are all as tall as the tallest.
const LINES = 2;

const FavouriteCard = ({word}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [flipped, setFlipped] = useState(false);
  const handleOpen = () => navigation.navigate('WordDetail', {wordId: word.id});
  return (
    <Tappable
      testID="favourite"
      aria-expanded={flipped}
      accessibilityActions={[{name: 'longpress', label: 'Open the word'}]}
      onAccessibilityAction={handleOpen}
      onPress={() => setFlipped(!flipped)}
      onLongPress={handleOpen}
      style={[styles.card, flipped && styles.flipped]}>
      {flipped ? (
        <AppText center numberOfLines={LINES}>
          {word.translation}
        </AppText>
      ) : (
        <AppText variant="subhead" lang="it" center numberOfLines={LINES}>
          {frontOf(word)}
        </AppText>
      )}
    </Tappable>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      minWidth: LEAST_WIDTH,
      maxWidth: 220,
      minHeight: 92,
      justifyContent: 'center',
      padding: 12,
      borderRadius: RADIUS.row,
      backgroundColor: colors.card,
    },
    flipped: {backgroundColor: colors.selected},
  }),
);

export default FavouriteCard;
