import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { IconButton } from './IconButton';
import { Sheet, type SheetProps } from './Sheet';

export function CloseButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon={X} label="Close" onPress={onPress} style={{ marginRight: -10 }} />;
}

/** A sheet that is a route. By default its header has a Close button. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>): ReactNode {
  const { closeScreen } = useCloseScreen();
  return <Sheet onClose={closeScreen} trailing={<CloseButton onPress={closeScreen} />} {...props} />;
}
