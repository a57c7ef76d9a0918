import {hide as hideSplash} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {Activity, useEffect} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {OpenApp, StorageProblem, Upgrading} from './src/navigation';
import {useLaunchStore} from './src/store/launchStore';
import {SchemeContext, useChosenScheme} from './src/theme';

const App = () => {
  const scheme = useChosenScheme();
  const ready = useLaunchStore(state => state.ready);
  const upgrading = useLaunchStore(state => state.upgrading);
  const problem = useLaunchStore(state => state.problem);

  useEffect(() => {
    if (ready || upgrading) {
      hideSplash();
    }
  }, [ready, upgrading]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {!ready && upgrading && <Upgrading />}
        {problem ? (
          <StorageProblem problem={problem} />
        ) : (
          // The navigators are made ready out of sight, while the database opens.
          <Activity mode={ready ? 'visible' : 'hidden'}>
            <OpenApp />
          </Activity>
        )}
      </SchemeContext>
    </SafeAreaProvider>
  );
};

export default App;
