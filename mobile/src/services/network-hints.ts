import NetInfo from '@react-native-community/netinfo';

/** Calls back when the network may have come or gone. Only our API's answer says which. */
export function onNetworkHint(apiUrl: string, listener: () => void): () => void {
  // Left to itself, NetInfo asks Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(listener);
}
