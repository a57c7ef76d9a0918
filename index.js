import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {useLaunchStore} from './src/store/launchStore';
import {loadFonts} from './src/theme/fonts';

preventAutoHideAsync();
useLaunchStore.getState().launch();

// The interface's code is required only now, so that it starts up while the database
// opens on another thread.
const loadingApp = loadFonts().then(() => require('./App').default);

const Root = () => {
  const [App, setApp] = useState(null);
  useEffect(() => {
    loadingApp.then(loaded => setApp(() => loaded));
  }, []);
  return App && <App />;
};

registerRootComponent(Root);
