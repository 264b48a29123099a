import type { PropsWithChildren, ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import type { MatchCommand } from '@/logic/match/commands';

import { ConfirmationButtons } from '../ui/Confirmation';
import { SheetScreen } from '../ui/SheetScreen';

interface CommandSheetProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
  /** Null disables the confirm button. */
  command: MatchCommand | null;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Defaults to closing the sheet. */
  onCancel?: () => void;
}

/** A sheet that asks the scorer to confirm one command. */
export function CommandSheet({
  title,
  trailing,
  command,
  onCancel,
  children,
  ...props
}: CommandSheetProps): ReactNode {
  const { submitCommand } = useMatchCommands();
  const { closeScreen } = useCloseScreen();
  return (
    <SheetScreen
      title={title}
      trailing={trailing}
      hasCancelButton
      footer={
        <ConfirmationButtons
          {...props}
          disabled={!command}
          onConfirm={() => command && submitCommand(command)}
          onCancel={onCancel ?? closeScreen}
        />
      }
    >
      {children}
    </SheetScreen>
  );
}
