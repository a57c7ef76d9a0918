import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/ui/IconButton';
import useConfirm from '../../components/hooks/useConfirm';
import useLeave from '../../components/hooks/useLeave';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import BusyLine from '../../components/ui/BusyLine';
import {deleteList} from '../../db/lists';
import {countOf} from '../../domain/text';
import {tryToSave} from '../../store/toastStore';
import ExportButton from './ExportButton';

const ListActions = ({list}) => {
  const navigation = useNavigation();
  const leave = useLeave();
  const [dialog, confirm] = useConfirm();
  const [remove, removing] = useSingleFlight(async () => {
    if (await tryToSave(deleteList(list.id))) {
      leave();
    }
  });
  const handleDelete = () =>
    confirm({
      title: 'Delete this list?',
      message: `“${list.name}”, its ${countOf(list.count, 'word')} and their progress will be gone for good. Their reviews leave the Stats chart too, and your streak loses any day on which you studied only this list.`,
      action: 'Delete list',
      onConfirm: remove,
    });
  if (removing) {
    return <BusyLine label="Deleting…" />;
  }
  return (
    <>
      <ExportButton list={list} />
      <IconButton
        icon="pencil"
        label="Rename"
        testID="rename-list"
        onPress={() => navigation.navigate('ListForm', {listId: list.id})}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete list"
        testID="delete-list"
        onPress={handleDelete}
      />
      {dialog}
    </>
  );
};

export default ListActions;
