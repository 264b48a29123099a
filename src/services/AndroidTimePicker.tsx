import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatTimeOfDay } from '@/logic/text/dates';

import { parseTimeOfDay } from './timeOfDay';
import type { TimePickerProps } from './types';

/** Uses the imperative API, because the library's component reopens its dialog whenever a prop changes. */
export function AndroidTimePicker({ time, onChange, onClose }: TimePickerProps): null {
  const getInitialValue = useEffectEvent(() => parseTimeOfDay(time));
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatTimeOfDay(date));
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialValue(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}
