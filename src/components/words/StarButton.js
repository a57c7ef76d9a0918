import {useFavoriteStore} from '../../store/favoriteStore';
import IconButton from '../ui/IconButton';

const StarButton = ({word, testID}) => {
  const favorite = useFavoriteStore(
    state => state.changed[word.id] ?? word.favorite,
  );
  const setFavorite = useFavoriteStore(state => state.setFavorite);
  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label="Favourite"
      icon={favorite ? 'star' : 'star-outline'}
      tone={favorite ? 'star' : 'outline'}
      testID={testID}
      onPress={() => setFavorite(word.id, !favorite)}
    />
  );
};

export default StarButton;
