import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {enableScreens, screensEnabled} from 'react-native-screens';
import Icon from '../components/ui/Icon';
import {FONTS, useColors} from '../theme';
import {TABS} from './screens';

// Off by default on the web, where the other tabs would stay within the keyboard's reach.
if (!screensEnabled()) {
  enableScreens();
}

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const optionsOf = ({name, icon}) => ({
  tabBarButtonTestID: `tab-${name.toLowerCase()}`,
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({focused}) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      tone={focused ? 'link' : 'muted'}
    />
  ),
});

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
      {TABS.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={optionsOf(tab)}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  label: {fontFamily: FONTS.bold, fontWeight: 'normal', fontSize: 13},
});

export default Tabs;
