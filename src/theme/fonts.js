import {Nunito_500Medium} from '@expo-google-fonts/nunito/500Medium';
import {Nunito_700Bold} from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import {loadAsync} from 'expo-font';

/** Resolves even on failure: the system's font is better than no app. */
export const loadFonts = () =>
  loadAsync({Nunito_500Medium, Nunito_700Bold, ...Ionicons.font}).catch(
    () => {},
  );
