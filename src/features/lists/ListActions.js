import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/IconButton';
import useConfirm from '../../components/useConfirm';
import useLeave from '../../components/useLeave';
import useSingleFlight from '../../components/useSingleFlight';
import Working from '../../components/Working';
import {deleteList} from '../../db/lists';
import {countOf} from '../../domain/text';
import {saved} from '../../store/toastStore';

const ListActions = ({list}) => {
  const navigation = useNavigation();
  const leave = useLeave();
  const [dialog, confirm] = useConfirm();
  const [remove, removing] = useSingleFlight(async () => {
    if (await saved(deleteList(list.id))) {
      leave();
    }
  });
  const handleDelete = () =>
    confirm({
      title: 'Delete this list?',
      message: `“${list.name}”, its ${countOf(list.count, 'word')} and their progress and history will be gone for good.`,
      action: 'Delete list',
      onConfirm: remove,
    });
  if (removing) {
    return <Working label="Deleting…" />;
  }
  return (
    <>
      <IconButton
        icon="pencil"
        label="Rename"
        testID="rename-list"
        onPress={() => navigation.navigate('ListForm', {list})}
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
