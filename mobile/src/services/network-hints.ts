import NetInfo from '@react-native-community/netinfo';

/** Calls back when the network may have come or gone. Only our API's answer says which. */
export function onNetworkHint(listener: () => void): () => void {
  // Left to itself, NetInfo asks Google.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    const network = [type, isConnected, isInternetReachable].join();
    if (network !== last) listener();
    last = network;
  });
}
