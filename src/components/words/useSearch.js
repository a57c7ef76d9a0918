import {useMemo} from 'react';
import {loadAllWords} from '../../db/words';
import {createSearch} from '../../domain/search';
import {useLiveQuery} from '../../store/useLiveQuery';

const loadSearch = async () => createSearch(await loadAllWords());

/**
 * The matches of `query` among `words`, which are `here`, and with `reachesOut` those `elsewhere`
 * in the app, which are undefined until the query `everywhere` has come. Both are made ready
 * once the search `isInUse`, ahead of its first key.
 */
const useSearch = (words, query, {isInUse, reachesOut}) => {
  const everywhere = useLiveQuery(isInUse && reachesOut ? loadSearch : null);
  const searchAll = everywhere.data;
  const searchHere = useMemo(
    () => isInUse && createSearch(words),
    [words, isInUse],
  );
  const matches = useMemo(() => {
    if (!query) {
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
