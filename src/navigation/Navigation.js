import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useColors} from '../theme';
import DoubleTapShield, {raiseShield} from './DoubleTapShield';
import {PUSHED_SCREENS} from './screens';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const Navigation = () => {
  const colors = useColors();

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
    <DoubleTapShield>
      <NavigationContainer
        onStateChange={raiseShield}
        theme={theme}
        documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {PUSHED_SCREENS.map(({name, ...screen}) => (
            <Stack.Screen key={name} name={name} {...screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </DoubleTapShield>
  );
};

export default Navigation;
