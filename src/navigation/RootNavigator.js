import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {ROUTES} from './routeNames';
import {STACK_SCREENS} from './stackScreens';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();

export function RootNavigator() {
  const {colors, isDark, isMotionReduced} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
          // By default the edge swipe is disabled along with the animation.
          gestureEnabled: Platform.OS === 'ios',
        }}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
