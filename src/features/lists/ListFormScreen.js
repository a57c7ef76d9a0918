import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import Button from '../../components/ui/Button';
import ListFields from '../../components/words/ListFields';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {createList, loadList, updateList} from '../../db/lists';
import {listSchema} from '../../domain/validation';
import {tryToSave} from '../../store/toastStore';
import Loaded from './Loaded';
import useDiscardGuard from './useDiscardGuard';

const ListForm = ({list}) => {
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(listSchema),
    defaultValues: {name: list?.name ?? '', level: list?.level ?? null},
  });
  const [dialog, leaveSaved] = useDiscardGuard(formState.isDirty);

  const save = async values => {
    if (list) {
      await updateList(list.id, values, Date.now());
      leaveSaved();
    } else {
      const listId = await createList({...values, origin: 'user'}, Date.now());
      leaveSaved('ListEditor', {listId});
    }
  };
  const [handleSave] = useSingleFlight(
    handleSubmit(values => tryToSave(save(values))),
  );

  return (
    <Screen
      title={list ? 'Rename list' : 'New list'}
      footer={
        <Button
          label={list ? 'Save' : 'Create list'}
          testID="save-list"
          onPress={handleSave}
        />
      }>
      <Panel>
        <ListFields
          control={control}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
      </Panel>
      {dialog}
    </Screen>
  );
};

/** Names a new list, or renames the one of `route.params.listId`. */
const ListFormScreen = ({route}) => {
  const listId = route.params?.listId;
  return listId ? (
    <Loaded title="Rename list" load={loadList} id={listId}>
      {list => <ListForm list={list} />}
    </Loaded>
  ) : (
    <ListForm />
  );
};

export default ListFormScreen;
