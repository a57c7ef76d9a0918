// The database opens on another thread while the interface's code starts up, so it goes first.
const openDatabase = () =>
  require('./src/store/launchStore').useLaunchStore.getState().launch();
const startInterface = () => require('./Root');

if (process.env.EXPO_OS === 'web') {
  // Libraries make errors as they start up. With the bundle's top level on the stack, Chromium
  // would parse the whole bundle again to place them.
  queueMicrotask(openDatabase);
  // The database's thread starts only once this one has paused.
  setTimeout(startInterface);
} else {
  openDatabase();
  startInterface();
}
