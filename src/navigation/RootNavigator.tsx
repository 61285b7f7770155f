import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type JSX } from 'react';
import { StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useRunBanners } from '../hooks/useRunBanners';
import { usePdfPreviewRequests } from '../screens/files/usePdfPreviewRequests';
import { useUnlockRequests } from '../screens/unlock/useLicense';
import { useTheme } from '../theme/ThemeProvider';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import type { RootParamList, RouteName } from './route-types';
import { stackScreens } from './stack-screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export interface RootNavigatorProps {
  /** Read once, to choose the first screen. Setup itself navigates on when it is done. */
  isSetupDone: boolean;
}

export function RootNavigator({ isSetupDone }: RootNavigatorProps): JSX.Element {
  const { colorScheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useRunBanners();
  useUnlockRequests();
  usePdfPreviewRequests();
  const navigationTheme = useMemo<Theme>(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        initialRouteName={!isSetupDone && stackScreens.Setup ? 'Setup' : 'Tabs'}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(stackScreens).map(([name, { component, options }]) => (
          // ScreenMap has checked each component against its route; Object.entries loses the pairing.
          <Stack.Screen
            key={name}
            name={name as RouteName}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
