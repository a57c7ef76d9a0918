import useHasDrawn from '../../components/hooks/useHasDrawn';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import TileGrid from '../../components/ui/TileGrid';
import {TOPICS} from '../../content';
import {useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import LevelFilter from './LevelFilter';
import TopicTile from './TopicTile';
import {totalsQueryOf} from './totals';
import usePlansAhead from './usePlansAhead';

// These divide twenty, so the last row is full.
const COLUMN_COUNTS = [4, 2];

const TopicsScreen = () => {
  const level = useSettingsStore(state => state.levelFilter);
  const totals = useLiveQuery(totalsQueryOf(level));
  const hasDrawn = useHasDrawn(Boolean(totals.data));
  usePlansAhead(level, hasDrawn && totals.data);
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
