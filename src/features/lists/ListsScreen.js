import {useState} from 'react';
import Bubble from '../../components/ui/Bubble';
import Dialog from '../../components/ui/Dialog';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadLists} from '../../db/lists';
import {describeList} from '../../domain/descriptions';
import {useLiveQuery} from '../../store/useLiveQuery';
import ListSources from './ListSources';

const ListsScreen = ({navigation}) => {
  const lists = useLiveQuery(loadLists);
  const [menuOpen, setMenuOpen] = useState(false);
  const handleChoose = route => {
    setMenuOpen(false);
    navigation.navigate(route);
  };
  return (
    <Screen
      title="Lists"
      tab
      actions={
        <IconButton
          icon="add-circle"
          size={40}
          label="Add a list"
          testID="lists-add"
          onPress={() => setMenuOpen(true)}
        />
      }>
      <QueryFallback {...lists} />
      {lists.data?.length === 0 && (
        <EmptyState
          icon="albums"
          title="No lists yet"
          message="Keep words from your textbook, your course or your travels.">
          {!menuOpen && <ListSources onChoose={handleChoose} />}
        </EmptyState>
      )}
      {lists.data?.map(list => (
        <Panel
          key={list.id}
          row
          testID="list-row"
          onPress={() => navigation.navigate('ListEditor', {listId: list.id})}>
          <Bubble icon="albums" fill="cyan" />
          <Labelled title={list.name} detail={describeList(list)} />
          <Icon name="chevron-forward" tone="link" />
        </Panel>
      ))}
      {menuOpen && (
        <Dialog title="Add a list" onCancel={() => setMenuOpen(false)}>
          <ListSources onChoose={handleChoose} />
        </Dialog>
      )}
    </Screen>
  );
};

export default ListsScreen;
