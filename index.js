import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import App from './App';
import {useLaunchStore} from './src/store/launchStore';
import {loadFonts} from './src/theme/fonts';

preventAutoHideAsync();
// Started before the first render, so that the database opens while React sets up.
useLaunchStore.getState().launch(loadFonts());

registerRootComponent(App);
