import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/**
 * Hosts a sheet above the current screen and the tab bar while it is mounted. iOS cannot present one modal
 * while another closes, so a flow with several steps keeps one `Dialog` and changes its child.
 */
export function Dialog({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView aria-modal>{children}</GestureHandlerRootView>
    </Modal>
  );
}
