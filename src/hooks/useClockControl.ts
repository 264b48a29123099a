import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { hasPeriodExpired, isClockRunning } from '@/logic/match/clock';
import { validateTimedPeriod } from '@/logic/match/validateAction';
import { useMatch } from '@/store/MatchContext';

import { useMatchCommands } from './useMatchCommands';

interface ClockControl {
  label: 'Start' | 'Pause';
  icon: LucideIcon;
  disabled: boolean;
  onPress: () => void;
}

/** Returns the props of the Start/Pause button, or null in a period without a match clock. */
export function useClockControl(): ClockControl | null {
  const match = useMatch();
  const { dispatchCommand } = useMatchCommands();
  if (validateTimedPeriod(match.state)) return null;

  const isRunning = isClockRunning(match);
  return {
    label: isRunning ? 'Pause' : 'Start',
    icon: isRunning ? Pause : Play,
    disabled: hasPeriodExpired(match),
    onPress: () => dispatchCommand({ type: isRunning ? 'PAUSE_CLOCK' : 'START_CLOCK' }),
  };
}
