// Every screen but Home, under the name of its route. On the web they arrive as one file just after
// Home has drawn. Each feature starts up, with its libraries, when one of its screens is first used.
export {
  CatalogListScreen as CatalogList,
  CatalogScreen as Catalog,
} from '../features/catalog';
export {
  ConjugateScreen as Conjugate,
  DrillScreen as Drill,
  TenseGuideScreen as TenseGuide,
} from '../features/conjugate';
export {ImportScreen as Import} from '../features/import';
export {
  ListEditorScreen as ListEditor,
  ListFormScreen as ListForm,
  ListsScreen as Lists,
  WordFormScreen as WordForm,
} from '../features/lists';
export {
  SearchScreen as Search,
  StatusWordsScreen as StatusWords,
} from '../features/search';
export {SettingsScreen as Settings} from '../features/settings';
export {StatsScreen as Stats} from '../features/stats';
export {StudyScreen as Study} from '../features/study';
export {
  KnownWordsScreen as KnownWords,
  TopicDetailScreen as TopicDetail,
  TopicsScreen as Topics,
} from '../features/topics';
export {WordDetailScreen as WordDetail} from '../features/word-detail';

// These have no route. They are here because Metro moves what two such files share into the launch bundle.
export {RecoveryScreen as Recovery} from '../features/recovery';
export {ReviewReadAhead} from '../features/study';
export {readTotalsAhead} from '../features/topics';
export {startUpkeep} from '../store/upkeep';
