import type { ReactNode } from 'react';

import { CommandSheet } from '../match/CommandSheet';
import { Text } from '../ui/Text';

export function AbandonSheet(): ReactNode {
  return (
    <CommandSheet
      title="Abandon match?"
      confirmLabel="Abandon"
      cancelLabel="Keep playing"
      destructive
      command={{ type: 'ABANDON' }}
    >
      <Text color="textSecondary">
        It stays in History with its score so far and no winner. You can reopen it later.
      </Text>
    </CommandSheet>
  );
}
