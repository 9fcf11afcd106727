import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True on phones where decoration would push the main action out of sight. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
