import {Nunito_500Medium} from '@expo-google-fonts/nunito/500Medium';
import {Nunito_700Bold} from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import {loadFontFiles} from '../services/fontFiles';
import {FONTS} from './tokens';

/** Resolves even on failure: the system's font is better than no app. */
export const loadFonts = () =>
  loadFontFiles({
    [FONTS.medium]: Nunito_500Medium,
    [FONTS.bold]: Nunito_700Bold,
    [FONTS.icons]: Ionicons,
  }).catch(() => {});
