import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/useLayoutSize';

/**
 * Hosts a sheet above the current screen and the tab bar while it is mounted. iOS cannot present one modal
 * while another closes, so a flow with several steps keeps one `Dialog` and changes its child.
 */
export function Dialog({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const { isTablet } = useLayoutSize();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={isTablet ? ['portrait', 'landscape'] : ['portrait']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView accessibilityViewIsModal>{children}</GestureHandlerRootView>
    </Modal>
  );
}
