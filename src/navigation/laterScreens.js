// Every screen but Home. On the web these load as one file just after Home has drawn.
// The libraries that a topic and a card need start up now, rather than under the first tap.
import '@shopify/flash-list';
import 'react-native-gesture-handler';
import 'react-native-reanimated';

export * from '../features/catalog';
export * from '../features/import';
export * from '../features/lists';
export * from '../features/settings';
export * from '../features/stats';
export * from '../features/study';
export * from '../features/topics';
export * from '../features/word-detail';
