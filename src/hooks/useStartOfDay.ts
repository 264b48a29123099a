import dayjs from 'dayjs';
import { useIsFocused } from 'expo-router';

import { useTimeValue } from './useTimeValue';

/** Returns the epoch time of the last local midnight. It changes at midnight and with the time zone. */
export function useStartOfDay(): number {
  return useTimeValue((epochMs) => dayjs(epochMs).startOf('day').valueOf(), useIsFocused());
}
