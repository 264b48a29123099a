import type { ReactNode } from 'react';

import { useHapticsWhen } from '@/hooks/useHaptics';
import { useSuspensionRemainingMs } from '@/hooks/useSuspensionRemainingMs';
import { formatClock } from '@/logic/text/format';

import { Text } from '../ui/Text';

export function SuspensionBadge({ startClockMs }: { startClockMs: number }): ReactNode {
  const remainingMs = useSuspensionRemainingMs(startClockMs);
  useHapticsWhen(remainingMs === 0, 'WARNING');
  return (
    <Text variant="captionStrong" color="accentText">
      {remainingMs === 0 ? 'Return' : formatClock(remainingMs)}
    </Text>
  );
}
