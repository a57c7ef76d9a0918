import AppText from '../../components/ui/AppText';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import catalog from '../../content/catalog';
import {loadLists} from '../../db/lists';
import {useLiveQuery} from '../../store/useLiveQuery';
import CatalogRow from './CatalogRow';

const BY_LEVEL = [...catalog].sort((a, b) => a.level.localeCompare(b.level));

const CatalogScreen = () => {
  const lists = useLiveQuery(loadLists);
  return (
    <Screen title="Catalog">
      <AppText tone="muted">
        Tap a list to read it. Add it to get your own copy, which you can edit.
      </AppText>
      <QueryFallback {...lists} />
      {lists.data &&
        BY_LEVEL.map(entry => (
          <CatalogRow key={entry.id} entry={entry} lists={lists.data} />
        ))}
    </Screen>
  );
};

export default CatalogScreen;
