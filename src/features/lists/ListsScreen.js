import {useState} from 'react';
import Bubble from '../../components/ui/Bubble';
import Dialog from '../../components/ui/Dialog';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import QueryFallback from '../../components/ui/QueryFallback';
import Rows from '../../components/ui/Rows';
import Screen from '../../components/ui/Screen';
import {loadDueByList, loadLists} from '../../db/lists';
import {describeList} from '../../domain/descriptions';
import {useLiveQuery} from '../../store/useLiveQuery';
import {LIST_LOOK} from '../../theme';
import ListSources from './ListSources';

const ListsScreen = ({navigation}) => {
  const lists = useLiveQuery(loadLists);
  // Thousands of due cards take a while to count, and the lists do not wait for that.
  const due = useLiveQuery(lists.data ? loadDueByList : null).data;
  const [menuOpen, setMenuOpen] = useState(false);
  const handleChoose = route => {
    setMenuOpen(false);
    navigation.navigate(route);
  };
  const renderList = ({item: list}) => (
    <Panel
      row
      testID="list-row"
      onPress={() => navigation.navigate('ListEditor', {listId: list.id})}>
      <Bubble {...LIST_LOOK} />
      <Labelled
        title={list.name}
        detail={describeList({...list, due: due?.[list.id]})}
      />
      <Icon name="chevron-forward" tone="link" />
    </Panel>
  );
  return (
    <Screen
      title="Lists"
      tab
      fixed={lists.data?.length > 0}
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
      {lists.data?.length > 0 && (
        <Rows data={lists.data} renderItem={renderList} />
      )}
      {menuOpen && (
        <Dialog title="Add a list" onCancel={() => setMenuOpen(false)}>
          <ListSources onChoose={handleChoose} />
        </Dialog>
      )}
    </Screen>
  );
};

export default ListsScreen;
