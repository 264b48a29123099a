import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from './Button';
import { Row } from './Flex';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

/** A sheet above the current screen and the tab bar, open while it is mounted. iOS can show only one at a time. */
export function Dialog(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <Sheet {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ConfirmationProps {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  disabled,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  return (
    <Row gap={8} align="stretch">
      <Button label={cancelLabel} variant="secondary" flex={1} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        flex={1.3}
        disabled={disabled}
        onPress={onConfirm}
      />
    </Row>
  );
}

export function ConfirmationDialog({
  title,
  message,
  ...props
}: ConfirmationProps & { title: string; message: string }): ReactNode {
  return (
    <Dialog title={title} onClose={props.onCancel} footer={<ConfirmationButtons {...props} />}>
      <Text color="textSecondary">{message}</Text>
    </Dialog>
  );
}
