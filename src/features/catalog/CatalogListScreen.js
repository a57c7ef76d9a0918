import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import catalog from '../../content/catalog';
import {loadLists} from '../../db/lists';
import {describeList} from '../../domain/descriptions';
import {useLiveQuery} from '../../store/useLiveQuery';
import AddButton from './AddButton';

/** A catalog list, to read before it is added. */
const CatalogListScreen = ({route}) => {
  const entry = catalog.find(({id}) => id === route.params?.catalogId);
  const lists = useLiveQuery(loadLists);
  return entry ? (
    <Screen
      title={entry.title}
      textOnly
      footer={lists.data && <AddButton entry={entry} lists={lists.data} />}>
      <Panel title={describeList({...entry, count: entry.words.length})}>
        {entry.words.map(({term, translation}) => (
          <Labelled
            key={term}
            variant="body"
            lang="it"
            title={term}
            detail={translation}
          />
        ))}
      </Panel>
    </Screen>
  ) : (
    <Screen title="Catalog">
      <QueryFallback data={null} />
    </Screen>
  );
};

export default CatalogListScreen;
