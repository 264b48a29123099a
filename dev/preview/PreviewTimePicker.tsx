import type { TimePickerProps } from '@/services/types';
import type { CSSProperties, ReactElement } from 'react';

const INPUT_STYLE: CSSProperties = {
  alignSelf: 'center',
  margin: 12,
  padding: '12px 20px',
  border: '1px solid',
  borderRadius: 14,
  font: '600 28px system-ui, sans-serif',
  fontVariantNumeric: 'tabular-nums',
};

const SCHEME_STYLES: Record<TimePickerProps['colorScheme'], CSSProperties> = {
  dark: { color: '#F7F0DF', backgroundColor: '#252017', borderColor: 'rgba(226,184,92,.2)' },
  light: { color: '#211C13', backgroundColor: '#F2E9D5', borderColor: 'rgba(140,98,16,.26)' },
};

export function PreviewTimePicker({ time, colorScheme, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time"
      required
      defaultValue={time}
      style={{ ...INPUT_STYLE, ...SCHEME_STYLES[colorScheme], colorScheme }}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
