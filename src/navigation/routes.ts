import type { StackScreenProps } from '@react-navigation/stack';

import type { StatusIconName } from '../platform/assetReader';

type DeviceParams = { deviceId: string };

export type RouteParams = {
  Welcome: undefined;
  AddDevice: { method: 'scan' | 'type' };
  Help: undefined;
  DeviceList: undefined;
  Home: DeviceParams;
  Leds: DeviceParams;
  DesignLibrary: DeviceParams;
  /** With no optional parameter, the editor starts a blank design. */
  Editor: DeviceParams & { designId?: string; templateId?: StatusIconName; resumesDraft?: boolean };
  Timer: DeviceParams;
  Plugins: DeviceParams;
  DeviceSettings: DeviceParams;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
