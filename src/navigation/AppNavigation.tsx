import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useAppRuntime } from '../hooks/useAppRuntime';
import { createLaunchState, createRootState } from './navigationStates';
import { RootNavigator } from './RootNavigator';
import type { RouteParams } from './routes';

/** The navigator, and the navigation that no screen starts: notification taps and device removal. */
export function AppNavigation(): ReactElement {
  const { dependencies, devices, events } = useAppRuntime();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [initialState] = useState(() => createLaunchState(devices.store.getState()));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    function leaveDeviceScreens(): void {
      navigation.resetRoot(createRootState(devices.store.getState()));
    }
    events.on('deviceRemoved', leaveDeviceScreens);
    return () => events.off('deviceRemoved', leaveDeviceScreens);
  }, [devices, events, navigation]);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // The timer opens above the current screen, so an open editor keeps its changes.
    return dependencies.notifier.subscribeToPresses(deviceId => {
      if (devices.isPaired(deviceId)) {
        navigation.navigate('Timer', { deviceId });
      }
    });
  }, [dependencies, devices, isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={useColorScheme() === 'dark' ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
