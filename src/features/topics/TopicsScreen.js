import {useCallback} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import TileGrid from '../../components/ui/TileGrid';
import {TOPICS} from '../../content';
import {loadTopicTotals} from '../../db/overview';
import {useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import LevelFilter from './LevelFilter';
import TopicTile from './TopicTile';

// These divide twenty, so the last row is full.
const COLUMN_COUNTS = [4, 2];

const TopicsScreen = () => {
  const level = useSettingsStore(state => state.levelFilter);
  const totals = useLiveQuery(
    useCallback(now => loadTopicTotals(level, now), [level]),
  );
  return (
    <Screen title="Topics" tab>
      <LevelFilter />
      {totals.data ? (
        <TileGrid columnCounts={COLUMN_COUNTS}>
          {TOPICS.map(topic => (
            <TopicTile
              key={topic.id}
              topic={topic}
              level={level}
              {...totals.data[topic.id]}
            />
          ))}
        </TileGrid>
      ) : (
        <QueryFallback {...totals} />
      )}
    </Screen>
  );
};

export default TopicsScreen;
