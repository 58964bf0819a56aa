import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "../network";

export function createNetworkService(): NetworkService {
  // On iOS the default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
