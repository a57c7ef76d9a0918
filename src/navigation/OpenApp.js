import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import DoubleTapShield from '../components/ui/DoubleTapShield';
import Toast from '../components/ui/Toast';
import {applyAppearance} from '../services/appearance';
import {reportCrash, setCrashReporting} from '../services/crashReports';
import {useSettingsStore} from '../store/settingsStore';
import {noteTouch} from '../store/touches';
import {watchVoice} from '../store/voiceStore';
import {useColors} from '../theme';
import CrashScreen from './CrashScreen';
import {startLater} from './Later';
import Navigation from './Navigation';

/** The app once its database is open: the screens, and the services that follow the settings. */
const OpenApp = () => {
  const {page} = useColors();
  const theme = useSettingsStore(state => state.theme);
  const monitoringOptIn = useSettingsStore(state => state.monitoringOptIn);

  useEffect(() => applyAppearance(theme, page), [theme, page]);
  useEffect(() => {
    setCrashReporting(monitoringOptIn);
  }, [monitoringOptIn]);
  useEffect(watchVoice, []);
  useEffect(startLater, []);

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
      <View style={styles.app} onTouchStart={noteTouch}>
        <Navigation />
      </View>
      <Toast />
      <DoubleTapShield />
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({app: {flex: 1}});

export default OpenApp;
