import { Platform } from 'react-native';

/** Calls back when another tab of the browser changes a stored value. A phone runs the app once. */
export function onChangeInOtherTab(key: string, handler: (before: string | null) => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', (event) => {
    if (event.key === key) handler(event.oldValue);
  });
}
