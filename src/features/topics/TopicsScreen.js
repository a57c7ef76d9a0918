import {useCallback} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadTopicTotals} from '../../db/overview';
import {useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import LevelFilter from './LevelFilter';
import TopicTiles from './TopicTiles';

const TopicsScreen = () => {
  const level = useSettingsStore(state => state.levelFilter);
  const totals = useLiveQuery(
    useCallback(now => loadTopicTotals(level, now), [level]),
  );
  return (
    <Screen title="Topics" tab>
      <LevelFilter />
      {totals.data ? (
        <TopicTiles totals={totals.data} />
      ) : (
        <QueryFallback {...totals} />
      )}
    </Screen>
  );
};

export default TopicsScreen;
