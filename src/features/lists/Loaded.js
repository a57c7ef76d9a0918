import {useCallback} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {useLiveQuery} from '../../store/useLiveQuery';

/** Draws `children(data)` once `load(id, now)` has come, and until then a screen that says why not. */
const Loaded = ({title, load, id, children}) => {
  const query = useLiveQuery(useCallback(now => load(id, now), [load, id]));
  return query.data ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <QueryFallback {...query} />
    </Screen>
  );
};

export default Loaded;
