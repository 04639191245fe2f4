import NetInfo from '@react-native-community/netinfo';

import { serverAddress } from './server-address';

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // By default the library would ping Google. What matters here is the school's server.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200 || status >= 500,
    useNativeReachability: false,
  });
  // Null means not known yet, which is not offline.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
