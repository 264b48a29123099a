import type { ReactNode } from 'react';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { ConfirmationDialog } from './Confirmation';

export function DiscardDialog({ leaveGuard }: { leaveGuard: LeaveGuard }): ReactNode {
  if (!leaveGuard.isConfirming) return null;
  return (
    <ConfirmationDialog
      title="Discard changes?"
      message="What you entered on this screen will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={leaveGuard.confirmLeave}
      onCancel={leaveGuard.cancelLeave}
    />
  );
}
