import {useMemo} from 'react';
import {loadAllWords} from '../../db/words';
import {createSearch} from '../../domain/search';
import {useLiveQuery} from '../../store/useLiveQuery';

const loadSearch = async () => createSearch(await loadAllWords());

/**
 * The matches of `query` among `words`, which are `here`, and with `reachesOut` those `elsewhere`
 * in the app, which are undefined until the query `everywhere` has come.
 */
const useSearch = (words, query, reachesOut) => {
  const everywhere = useLiveQuery(reachesOut ? loadSearch : null);
  const searchAll = everywhere.data;
  const isSearching = query !== '';
  const searchHere = useMemo(
    () => isSearching && createSearch(words),
    [words, isSearching],
  );
  const matches = useMemo(() => {
    if (!searchHere) {
      return {here: words};
    }
    const here = searchHere(query);
    const ids = new Set(here.map(word => word.id));
    return {
      here,
      elsewhere: searchAll?.(query).filter(word => !ids.has(word.id)),
    };
  }, [words, query, searchHere, searchAll]);
  return {...matches, everywhere};
};

export default useSearch;
