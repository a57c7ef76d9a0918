import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {useSettingsStore} from '../store/settingsStore';
import {PALETTES} from './tokens';

export * from './tokens';

/** 'light' or 'dark'. The app's root provides it from `useChosenScheme`. */
export const SchemeContext = createContext('light');

export const useChosenScheme = () => {
  const theme = useSettingsStore(state => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? system : theme;
};

export const useColors = () => PALETTES[useContext(SchemeContext)];

/** Turns `colors => StyleSheet` into a hook. Each theme's sheet is made once. */
export const themed = makeStyles => {
  const sheets = {};
  const useStyles = () => {
    const scheme = useContext(SchemeContext);
    return (sheets[scheme] ??= makeStyles(PALETTES[scheme]));
  };
  return useStyles;
};
