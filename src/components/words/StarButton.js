import {saveFavorite} from '../../db/words';
import {tryToSave} from '../../store/toastStore';
import IconButton from '../ui/IconButton';

const StarButton = ({word: {id, favorite}, testID}) => (
  <IconButton
    role="checkbox"
    aria-checked={favorite}
    label="Favourite"
    icon={favorite ? 'star' : 'star-outline'}
    tone={favorite ? 'star' : 'outline'}
    testID={testID}
    onPress={() => tryToSave(saveFavorite(id, !favorite))}
  />
);

export default StarButton;
