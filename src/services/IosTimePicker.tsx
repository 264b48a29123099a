import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimeOfDay } from '@/logic/text/dates';

import { parseTimeOfDay } from './timeOfDay';
import type { TimePickerProps } from './types';

export function IosTimePicker({ time, colorScheme, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTimeOfDay(time)}
      themeVariant={colorScheme}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
