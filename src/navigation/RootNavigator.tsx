import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useIsReduceMotionOn } from '../hooks/useIsReduceMotionOn';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { AddDeviceScreen } from '../screens/add-device/AddDeviceScreen';
import { DesignLibraryScreen } from '../screens/design-library/DesignLibraryScreen';
import { DeviceListScreen } from '../screens/device-list/DeviceListScreen';
import { DeviceSettingsScreen } from '../screens/device-settings/DeviceSettingsScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LedsScreen } from '../screens/leds/LedsScreen';
import { PluginsScreen } from '../screens/plugins/PluginsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { RouteParams } from './routes';

const Stack = createStackNavigator<RouteParams>();

const CARD_STYLE = { flex: 1 };

/** The iOS back swipe covers the leftmost 50 points, where sliders and the canvas also start. */
const WITHOUT_BACK_SWIPE = { gestureEnabled: false };

/** Makes a screen for another device a new route, so that no local state crosses devices. */
function getDeviceRouteId({ params }: { params: { deviceId: string } }): string {
  return params.deviceId;
}

export function RootNavigator(): ReactElement {
  const isReduceMotionOn = useIsReduceMotionOn();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: CARD_STYLE,
        ...(isReduceMotionOn && { animation: 'none' }),
      }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="DeviceList" component={DeviceListScreen} />
      <Stack.Screen name="Home" component={HomeScreen} getId={getDeviceRouteId} />
      <Stack.Screen name="DesignLibrary" component={DesignLibraryScreen} />
      <Stack.Screen name="Timer" component={TimerScreen} getId={getDeviceRouteId} />
      <Stack.Screen name="Plugins" component={PluginsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Group screenOptions={WITHOUT_BACK_SWIPE}>
        <Stack.Screen name="Leds" component={LedsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
