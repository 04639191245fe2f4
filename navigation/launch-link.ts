import { Linking } from 'react-native';

let isSpent = false;

/** The link that started the app. It waits through a sign-in. */
export async function takeLaunchLink(): Promise<string | null> {
  return isSpent ? null : Linking.getInitialURL();
}

/** After a sign-out, the next person starts on the Dashboard. */
export function forgetLaunchLink(): void {
  isSpent = true;
}
