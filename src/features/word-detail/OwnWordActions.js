import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/ui/IconButton';
import useConfirm from '../../components/hooks/useConfirm';
import useLeave from '../../components/hooks/useLeave';
import {deleteWord} from '../../db/lists';
import {tryToSave} from '../../store/toastStore';

const OwnWordActions = ({word}) => {
  const navigation = useNavigation();
  const leave = useLeave();
  const [dialog, confirm] = useConfirm();
  const handleDelete = () =>
    confirm({
      title: 'Delete this word?',
      message: `“${word.storedTerm}” and its progress will be gone for good.`,
      action: 'Delete',
      onConfirm: async () => {
        if (await tryToSave(deleteWord(word.id, Date.now()))) {
          leave();
        }
      },
    });
  return (
    <>
      <IconButton
        icon="pencil"
        label="Edit"
        testID="edit-word"
        onPress={() =>
          navigation.navigate('WordForm', {
            listId: word.listId,
            wordId: word.id,
          })
        }
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete"
        testID="delete-word"
        onPress={handleDelete}
      />
      {dialog}
    </>
  );
};

export default OwnWordActions;
