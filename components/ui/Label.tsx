import type { ReactNode } from 'react';

import { Text, type Props } from './Text';

/** The small gold heading of a card or section. */
export function Label(props: Props): ReactNode {
  return <Text variant="label" color="accent" role="heading" aria-level={2} {...props} />;
}
