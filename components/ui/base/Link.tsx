import type { ReactNode } from 'react';
import { Linking, Text, type TextStyle } from 'react-native';

export type LinkProps = { url: string; style: TextStyle };

/** A web address within a text. */
export function Link({ url, style }: LinkProps): ReactNode {
  return (
    <Text role="link" onPress={() => void Linking.openURL(url).catch(console.warn)} style={style}>
      {url}
    </Text>
  );
}
