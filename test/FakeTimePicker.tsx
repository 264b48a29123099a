import type { ReactElement } from 'react';
import { Button, TextInput } from 'react-native';

import type { TimePickerProps } from '@/services/types';

/** A test picks a time with `fireEvent.changeText(screen.getByLabelText('Time'), '07:30')`. */
export function FakeTimePicker({ time, onChange, onClose }: TimePickerProps): ReactElement {
  return (
    <>
      <TextInput aria-label="Time" value={time} onChangeText={onChange} />
      <Button title="Close time picker" onPress={onClose} />
    </>
  );
}
