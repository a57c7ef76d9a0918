import {deferred} from '../components/deferred';
import {HomeScreen} from '../features/home';

const later = deferred(() => import('./laterScreens'));

export const preloadScreens = later.preload;

export const TABS = [
  {name: 'Home', icon: 'home', component: HomeScreen},
  {name: 'Topics', icon: 'grid', component: later.component('TopicsScreen')},
  {name: 'Lists', icon: 'albums', component: later.component('ListsScreen')},
  {name: 'Stats', icon: 'bar-chart', component: later.component('StatsScreen')},
  {
    name: 'Settings',
    icon: 'settings',
    component: later.component('SettingsScreen'),
  },
];

const pushed = (name, options) => ({
  name,
  options,
  component: later.component(`${name}Screen`),
});

export const PUSHED_SCREENS = [
  pushed('TopicDetail'),
  // iOS would take a swipe for Good as a swipe to go back.
  pushed('Study', {
    gestureEnabled: false,
    animation: 'fade',
    animationDuration: 150,
  }),
  pushed('WordDetail'),
  pushed('ListEditor'),
  pushed('ListForm'),
  pushed('WordForm'),
  pushed('Import'),
  pushed('Catalog'),
];
