import type { ReactNode } from 'react';

import { domStyle } from './dom-style';
import type { LinkProps } from './Link';

export function Link({ url, style }: LinkProps): ReactNode {
  return (
    <a href={url} target="_blank" rel="noopener noreferrer" {...domStyle(style)}>
      {url}
    </a>
  );
}
