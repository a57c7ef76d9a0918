import Button from '../../components/ui/Button';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {createList} from '../../db/lists';
import {describeList} from '../../domain/descriptions';
import {tryToSave} from '../../store/toastStore';

const CatalogRow = ({entry: {id, title, level, words}, added}) => {
  const [handleAdd] = useSingleFlight(async () => {
    const list = {name: title, level, origin: 'catalog', catalogId: id, words};
    await tryToSave(createList(list, Date.now()));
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
