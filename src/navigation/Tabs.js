import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {enableScreens, screensEnabled} from 'react-native-screens';
import AfterDrawing from '../components/ui/AfterDrawing';
import {HomeScreen} from '../features/home';
import {useLaunchStore} from '../store/launchStore';
import Later, {ReviewReadAhead} from './Later';
import TabBar from './TabBar';

// Off by default on the web, where the other tabs would stay within the keyboard's reach.
if (!screensEnabled()) {
  enableScreens();
}

const Tab = createBottomTabNavigator();

/** Screens draw their own. With no `header`, the navigators would start up theirs all the same. */
export const NO_HEADER = {headerShown: false, header: () => null};

const Home = props =>
  useLaunchStore(state => state.ready) && (
    <>
      <HomeScreen {...props} />
      <AfterDrawing>
        <ReviewReadAhead />
      </AfterDrawing>
    </>
  );

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
    <Tab.Screen name="Home" component={Home} />
    <Tab.Screen name="Topics" component={Later} />
    <Tab.Screen name="Lists" component={Later} />
    <Tab.Screen name="Stats" component={Later} />
    <Tab.Screen name="Settings" component={Later} />
  </Tab.Navigator>
);

export default Tabs;
