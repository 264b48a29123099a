import type { ReactNode } from 'react';

import type { MatchOverview } from '@/logic/match/overview';
import { formatDate } from '@/logic/text/dates';
import { formatFixture } from '@/logic/text/matchText';

import { ConfirmationSheet } from '../ui/Confirmation';

interface DeleteMatchSheetProps {
  overview: MatchOverview;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteMatchSheet({ overview, ...props }: DeleteMatchSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title="Delete this match?"
      message={`${formatFixture(overview)}, ${formatDate(overview.createdAt)}, will be removed from this phone for good.`}
      confirmLabel="Delete match"
      destructive
      {...props}
    />
  );
}
