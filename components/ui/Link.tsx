import type { ReactNode } from 'react';
import { Linking, Platform, Text } from 'react-native';

import { themedStyles } from '@/src/theme/themed-styles';

type Props = { url: string; text: string };

/** A web address within a text. */
export function Link({ url, text }: Props): ReactNode {
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(url).catch(console.warn) };
  return (
    <Text role="link" style={useStyles().link} {...opening}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { color: colors.info, textDecorationLine: 'underline' },
}));
