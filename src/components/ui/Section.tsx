import type { PropsWithChildren, ReactNode } from 'react';

import { Column } from './Flex';
import { SectionLabel } from './Text';

export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column gap={8}>
      <SectionLabel numberOfLines={1}>{label}</SectionLabel>
      {children}
    </Column>
  );
}
