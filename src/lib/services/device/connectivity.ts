import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

export function createDeviceConnectivity(): Connectivity {
  // The default reachability check would request a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        isOnline = state.isConnected !== false;
        listener();
      }),
  };
}
