import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

// Its reachability check calls a third party. The app asks our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  onChange: (listener) => NetInfo.addEventListener(() => listener()),
};
