import NetInfo from '@react-native-community/netinfo';

/** Whether the phone has a connection. Only the app's own requests can tell if the server answers. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // The library would otherwise poll Google. Its `isInternetReachable` now means nothing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Null means not known yet, which is not offline.
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
