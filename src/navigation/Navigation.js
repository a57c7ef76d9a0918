import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useColors} from '../theme';
import Later from './Later';
import Tabs, {NO_HEADER} from './Tabs';
import useBrowserHistory from './useBrowserHistory';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  ...NO_HEADER,
  // From iOS 26 a swipe anywhere would go back, and compete with swiping a row.
  fullScreenGestureEnabled: false,
};

// iOS would take a swipe for Good as a swipe to go back.
const STUDY = {
  gestureEnabled: false,
  animation: 'fade',
  animationDuration: 150,
};

/** Each screen also has a line in addresses.js. */
const Navigation = () => {
  const colors = useColors();
  const browserHistory = useBrowserHistory();

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.track,
      },
    }),
    [colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      {...browserHistory}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="TopicDetail" component={Later} />
        <Stack.Screen name="Study" component={Later} options={STUDY} />
        <Stack.Screen name="WordDetail" component={Later} />
        <Stack.Screen name="Conjugate" component={Later} />
        <Stack.Screen name="Drill" component={Later} />
        <Stack.Screen name="TenseGuide" component={Later} />
        <Stack.Screen name="ListEditor" component={Later} />
        <Stack.Screen name="ListForm" component={Later} />
        <Stack.Screen name="WordForm" component={Later} />
        <Stack.Screen name="Import" component={Later} />
        <Stack.Screen name="Catalog" component={Later} />
        <Stack.Screen name="CatalogList" component={Later} />
        <Stack.Screen name="Search" component={Later} />
        <Stack.Screen name="StatusWords" component={Later} />
        <Stack.Screen name="KnownWords" component={Later} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
