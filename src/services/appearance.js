import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';

/** Carries the theme to what the system draws: the keyboard, pickers and the window behind the app. */
export const applyAppearance = (theme, pageColor) => {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(pageColor);
};
