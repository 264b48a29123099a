import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

const MAX_LARGE_TITLE_LENGTH = 19;

/** A serif heading that uses a smaller size for long text. */
export function Title({ children, ...props }: TextProps & { children: string }): ReactNode {
  const variant = children.length > MAX_LARGE_TITLE_LENGTH ? 'smallTitle' : 'title';
  return (
    <Text role="heading" variant={variant} numberOfLines={3} {...props}>
      {children}
    </Text>
  );
}
