import type { ReactNode } from 'react';

import { CommandSheet } from '../match/CommandSheet';
import { Paragraph } from '../ui/Text';

export function AbandonSheet(): ReactNode {
  return (
    <CommandSheet
      title="Abandon match?"
      confirmLabel="Abandon"
      cancelLabel="Keep playing"
      destructive
      command={{ type: 'ABANDON' }}
    >
      <Paragraph>It stays in History with its score so far and no winner. You can reopen it later.</Paragraph>
    </CommandSheet>
  );
}
