import { useState, type ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { getRemainingMs } from '@/logic/match/clock';
import { formatClock } from '@/logic/text/format';
import { getPeriodName } from '@/logic/text/matchText';
import { parseClock } from '@/logic/text/numbers';
import { useMatch } from '@/store/MatchContext';
import { useServices } from '@/store/ServicesContext';

import { CommandSheet } from '../match/CommandSheet';
import { Column, Row } from '../ui/Flex';
import { Caption, FieldError, Paragraph } from '../ui/Text';
import { TextField } from '../ui/TextField';

const FIELD_LABELS = ['Minutes', 'Seconds'] as const;

export function ClockSheet(): ReactNode {
  const match = useMatch();
  const { getEpochMs } = useServices();
  const { getRefusalReason } = useMatchCommands();
  const { isLandscape } = useLayoutSize();
  const [fields, setFields] = useState(() => {
    const [minutes = '', seconds = ''] = formatClock(getRemainingMs(match, getEpochMs())).split(':');
    return { Minutes: minutes, Seconds: seconds };
  });

  const remainingMs = parseClock(fields.Minutes, fields.Seconds);
  const command = remainingMs === null ? null : ({ type: 'CLOCK_CORRECTION', remainingMs } as const);
  const error = command ? getRefusalReason(command) : 'Enter whole minutes, and seconds from 0 to 59';
  const fieldRow = (
    <Row gap={8} fill={isLandscape}>
      {FIELD_LABELS.map((label) => (
        <Column key={label} gap={4} fill>
          <Caption>{label}</Caption>
          <TextField
            label={label}
            numeric
            maxLength={2}
            invalid={error !== undefined}
            value={fields[label]}
            onChangeText={(text) => setFields({ ...fields, [label]: text })}
            style={{ width: '100%' }}
          />
        </Column>
      ))}
    </Row>
  );

  // In landscape the keyboard leaves room only for the sheet's header and footer.
  return (
    <CommandSheet
      trailing={isLandscape && fieldRow}
      title="Set the clock"
      confirmLabel="Set clock"
      command={error ? null : command}
    >
      <Paragraph>{`${getPeriodName(match.config, match.state)}: how much time is left?`}</Paragraph>
      {!isLandscape && fieldRow}
      <FieldError message={error} />
    </CommandSheet>
  );
}
