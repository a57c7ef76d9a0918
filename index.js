import {useLaunchStore} from './src/store/launchStore';

// The database opens on another thread while the interface's code starts up, so it goes first.
useLaunchStore.getState().launch();

const startInterface = () => require('./Root');

// A browser starts that thread only once this script has paused. A phone needs its root at once.
if (process.env.EXPO_OS === 'web') {
  setTimeout(startInterface);
} else {
  startInterface();
}
