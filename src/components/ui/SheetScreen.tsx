import type { ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { Sheet, type SheetProps } from './Sheet';

/** A sheet that is a route. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>): ReactNode {
  const { closeScreen } = useCloseScreen();
  return <Sheet onClose={closeScreen} {...props} />;
}
