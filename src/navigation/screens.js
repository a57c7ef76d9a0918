import {deferred} from '../components/ui/deferred';
import {HomeScreen} from '../features/home';

const later = deferred(() => import('./laterFeatures'));

/** Starts up the way to the first card now, rather than under the first tap. */
export const warmUpStudy = async () => {
  const features = await later.preload();
  if (features) {
    setTimeout(features.study);
    setTimeout(features.topics);
  }
};

const screen = (feature, name) => ({
  name,
  component: later.component(features => features[feature]()[`${name}Screen`]),
});

export const TABS = [
  {name: 'Home', component: HomeScreen, icon: 'home'},
  {...screen('topics', 'Topics'), icon: 'grid'},
  {...screen('lists', 'Lists'), icon: 'albums'},
  {...screen('stats', 'Stats'), icon: 'bar-chart'},
  {...screen('settings', 'Settings'), icon: 'settings'},
];

export const PUSHED_SCREENS = [
  screen('topics', 'TopicDetail'),
  {
    ...screen('study', 'Study'),
    // iOS would take a swipe for Good as a swipe to go back.
    options: {gestureEnabled: false, animation: 'fade', animationDuration: 150},
  },
  screen('wordDetail', 'WordDetail'),
  screen('lists', 'ListEditor'),
  screen('lists', 'ListForm'),
  screen('lists', 'WordForm'),
  screen('importing', 'Import'),
  screen('catalog', 'Catalog'),
];
