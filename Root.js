import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {loadFonts} from './src/theme/fonts';

preventAutoHideAsync();

// The pause lets the database's first answers through.
const loadingApp = loadFonts()
  .then(() => new Promise(resolve => setTimeout(resolve)))
  .then(() => require('./App').default);

const Root = () => {
  const [App, setApp] = useState(null);
  useEffect(() => {
    loadingApp.then(loaded => setApp(() => loaded));
  }, []);
  return App && <App />;
};

registerRootComponent(Root);
