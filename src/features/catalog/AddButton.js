import useSingleFlight from '../../components/hooks/useSingleFlight';
import Button from '../../components/ui/Button';
import {createList} from '../../db/lists';
import {tryToSave} from '../../store/toastStore';

/** Copies a catalog list, unless one of the learner's `lists` is its copy. */
const AddButton = ({entry: {id, title, level, words}, lists, small}) => {
  const [handleAdd] = useSingleFlight(async () => {
    const list = {name: title, level, origin: 'catalog', catalogId: id, words};
    await tryToSave(createList(list, Date.now()));
  });
  const added = lists.some(list => list.catalogId === id);
  const label = added ? 'Added' : 'Add';
  return (
    <Button
      small={small}
      icon={added ? 'checkmark' : 'add'}
      label={label}
      aria-label={`${label}: ${title}`}
      testID={`catalog-${id}`}
      disabled={added}
      onPress={handleAdd}
    />
  );
};

export default AddButton;
