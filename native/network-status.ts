import NetInfo from "@react-native-community/netinfo";

import type { NetworkStatus } from "@/lib/adapters/network-status";

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google server to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      // `isConnected` is null while the state is unknown, which must not block a call.
      NetInfo.addEventListener(({ isConnected, type }) =>
        listener({ isConnected: isConnected !== false, type }),
      ),
  };
}
