import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Flex';
import { Sheet } from './Sheet';
import { Paragraph } from './Text';

interface ConfirmationButtonsProps {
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
}: ConfirmationButtonsProps): ReactNode {
  return (
    <Row gap={8} align="stretch">
      <Button label={cancelLabel} variant="secondary" flex={1} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        flex={1.2}
        disabled={disabled}
        onPress={onConfirm}
      />
    </Row>
  );
}

interface ConfirmationProps extends ConfirmationButtonsProps {
  title: string;
  message: string;
}

export function ConfirmationSheet({ title, message, ...props }: ConfirmationProps): ReactNode {
  return (
    <Sheet title={title} hasCancelButton onClose={props.onCancel} footer={<ConfirmationButtons {...props} />}>
      <Paragraph>{message}</Paragraph>
    </Sheet>
  );
}

export function ConfirmationDialog(props: ConfirmationProps): ReactNode {
  return (
    <Dialog onClose={props.onCancel}>
      <ConfirmationSheet {...props} />
    </Dialog>
  );
}
