import {loadTopicTotals} from '../../db/overview';
import {runQuery} from '../../store/queries';
import {useSettingsStore} from '../../store/settingsStore';

const loaders = {};

/** The query for the tiles' figures at a level. */
export const totalsQueryOf = level =>
  (loaders[level] ??= now => loadTopicTotals(level, now));

/** With these at hand, Topics draws once, tiles and all. */
export const readTotalsAhead = () =>
  runQuery(totalsQueryOf(useSettingsStore.getState().levelFilter));
