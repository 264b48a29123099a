import type { ReactNode } from 'react';

import { useCountdownMs } from '@/hooks/useTimeValue';
import { getRemainingMs, isPeriodCountingDown } from '@/logic/match/clock';
import type { Match } from '@/logic/match/types';
import { formatClock } from '@/logic/text/format';

import { Text, type TextProps } from '../ui/Text';

interface MatchClockProps extends TextProps {
  match: Match;
  /** A clock on a covered screen does not tick. */
  isVisible?: boolean;
}

/** Holds the tick subscription, so that a tick re-renders this text alone. */
export function MatchClock({ match, isVisible = true, ...props }: MatchClockProps): ReactNode {
  const remainingMs = useCountdownMs(
    (epochMs) => getRemainingMs(match, epochMs),
    isVisible && isPeriodCountingDown(match),
  );
  return (
    <Text
      role="timer"
      aria-label={`${formatClock(remainingMs)} left`}
      align="center"
      numberOfLines={1}
      {...props}
    >
      {formatClock(remainingMs)}
    </Text>
  );
}
