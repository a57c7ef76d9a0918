import {useState} from 'react';
import {createList, loadLists} from '../../db/lists';
import {tryToSave} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import QueryFallback from '../ui/QueryFallback';

const FIRST_LIST = {name: 'My words', level: null, origin: 'user'};

/** A button that asks which list. `onChoose` gets its {id, name}, and resolves when it is done. */
const AddToList = ({onChoose, ...button}) => {
  const [isAsking, setIsAsking] = useState(false);
  const lists = useLiveQuery(isAsking ? loadLists : null);
  const choose = async list => {
    setIsAsking(false);
    const id = list.id ?? (await createList(list, Date.now()));
    await onChoose({...list, id});
  };
  const choices = lists.data?.some(({name}) => name === FIRST_LIST.name)
    ? lists.data
    : lists.data && [FIRST_LIST, ...lists.data];
  return (
    <>
      <Button
        kind="outline"
        small
        icon="add"
        onPress={() => setIsAsking(true)}
        {...button}
      />
      {isAsking && (
        <Dialog title="Add to which list?" onCancel={() => setIsAsking(false)}>
          <QueryFallback {...lists} />
          {choices?.map(list => (
            <Button
              key={list.id ?? 'new'}
              kind="outline"
              small
              label={list.id ? list.name : `New list “${list.name}”`}
              testID={list.id ? 'choose-list' : 'choose-new-list'}
              onPress={() => tryToSave(choose(list))}
            />
          ))}
        </Dialog>
      )}
    </>
  );
};

export default AddToList;
