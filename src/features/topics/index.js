export {default as TopicDetailScreen} from './TopicDetailScreen';
export {default as TopicsScreen} from './TopicsScreen';
export {default as KnownWordsScreen} from './KnownWordsScreen';
export {readTotalsAhead} from './totals';
