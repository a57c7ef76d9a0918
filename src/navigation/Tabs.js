import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {enableScreens, screensEnabled} from 'react-native-screens';
import Icon from '../components/ui/Icon';
import {HomeScreen} from '../features/home';
import {TYPE, useColors} from '../theme';
import Later, {ReviewReadAhead} from './Later';

// Off by default on the web, where the other tabs would stay within the keyboard's reach.
if (!screensEnabled()) {
  enableScreens();
}

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const optionsOf =
  icon =>
  ({route: {name}}) => ({
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        tone={focused ? 'link' : 'muted'}
      />
    ),
  });

const Home = props => (
  <>
    <HomeScreen {...props} />
    <ReviewReadAhead />
  </>
);

const Tabs = () => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen name="Home" component={Home} options={optionsOf('home')} />
      <Tab.Screen name="Topics" component={Later} options={optionsOf('grid')} />
      <Tab.Screen
        name="Lists"
        component={Later}
        options={optionsOf('albums')}
      />
      <Tab.Screen
        name="Stats"
        component={Later}
        options={optionsOf('bar-chart')}
      />
      <Tab.Screen
        name="Settings"
        component={Later}
        options={optionsOf('settings')}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  label: {...TYPE.tab, fontWeight: 'normal'},
});

export default Tabs;
