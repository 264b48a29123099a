import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { Column, type FlexProps } from './Flex';

/** A column in portrait and a row in landscape. Its children stay mounted through a rotation. */
export function AdaptiveStack({ gap, children }: Pick<FlexProps, 'gap' | 'children'>): ReactNode {
  const { isLandscape } = useLayoutSize();
  return (
    <Column gap={isLandscape ? 16 : gap} style={isLandscape && { flexDirection: 'row' }}>
      {children}
    </Column>
  );
}
