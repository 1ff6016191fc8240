import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True when the controls must give up space to keep the canvas usable. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
