import {useCallback} from 'react';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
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
        <Pending {...totals} />
      )}
    </Screen>
  );
};

export default TopicsScreen;
