import Choices from '../../components/ui/Choices';
import ListFields from '../../components/words/ListFields';
import Panel from '../../components/ui/Panel';
import {loadLists} from '../../db/lists';
import {useLiveQuery} from '../../store/useLiveQuery';

const TargetChoice = ({listId, onChange, control}) => {
  const {data: lists = []} = useLiveQuery(loadLists);
  const options = [
    {value: null, label: 'A new list'},
    ...lists.map(list => ({value: list.id, label: list.name})),
  ];
  return (
    <Panel>
      {lists.length > 0 && (
        <Choices
          label="Import into"
          options={options}
          value={listId}
          onChange={onChange}
        />
      )}
      {!listId && <ListFields control={control} />}
    </Panel>
  );
};

export default TargetChoice;
