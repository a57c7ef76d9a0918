export {default as TopicDetailScreen} from './TopicDetailScreen';
export {default as TopicsScreen} from './TopicsScreen';
