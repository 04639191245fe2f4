import { Share } from 'react-native';

/** Resolves to what the user should be told, if the system has not shown it. */
export async function shareText(message: string): Promise<string | undefined> {
  await Share.share({ message });
  return undefined;
}
