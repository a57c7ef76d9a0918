import Button from '../../components/Button';
import Labelled from '../../components/Labelled';
import Panel from '../../components/Panel';
import useSingleFlight from '../../components/useSingleFlight';
import {createList} from '../../db/lists';
import {describeList} from '../../domain/descriptions';
import {saved} from '../../store/toastStore';

const CatalogRow = ({entry: {id, title, level, words}, added, onAdded}) => {
  const [handleAdd] = useSingleFlight(async () => {
    const list = {name: title, level, origin: 'catalog', catalogId: id, words};
    await saved(createList(list, Date.now()));
    await onAdded();
  });
  const label = added ? 'Added' : 'Add';
  return (
    <Panel row>
      <Labelled
        title={title}
        detail={describeList({level, count: words.length})}
      />
      <Button
        small
        icon={added ? 'checkmark' : 'add'}
        label={label}
        aria-label={`${label}: ${title}`}
        testID={`catalog-${id}`}
        disabled={added}
        onPress={handleAdd}
      />
    </Panel>
  );
};

export default CatalogRow;
