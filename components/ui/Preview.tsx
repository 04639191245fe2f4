import type { ReactNode } from 'react';

import { useTextScale } from '@/src/theme/text-scale';

import { Text, type Props } from './Text';

const LINES = 4;

/** The start of a text that is whole elsewhere. Larger text gets more lines, to say as much. */
export function Preview(props: Props): ReactNode {
  return <Text numberOfLines={Math.round(LINES * useTextScale())} {...props} />;
}
