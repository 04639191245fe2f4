import type { ComponentProps, CSSProperties, ReactNode } from 'react';

import { domStyle } from './dom-style';

type Props = { style?: unknown; role?: string; testID?: string; 'aria-level'?: number };

/**
 * One DOM element, with no state and no effects. react-native-web's own components each prepare for
 * gestures and measuring, which is most of their cost. `public/index.html` defines the classes.
 */
export function element(
  classes: string,
  { style, testID, ...rest }: Props,
  attributes?: ComponentProps<'button'>,
  extraStyle?: CSSProperties,
): ReactNode {
  const dom = domStyle(style);
  const plain = rest.role === 'heading' ? `h${rest['aria-level']}` : 'div';
  const Tag = (attributes?.type ? 'button' : plain) as 'button';
  return (
    <Tag
      {...rest}
      {...attributes}
      data-testid={testID}
      className={`${classes} ${dom.className}`}
      style={extraStyle ? { ...dom.style, ...extraStyle } : dom.style}
    />
  );
}
