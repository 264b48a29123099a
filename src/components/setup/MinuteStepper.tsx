import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { MINUTE_FIELDS, type MinuteField } from '@/logic/setup/matchOptions';
import { parseInteger } from '@/logic/text/numbers';

import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Caption, FieldError, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface MinuteStepperProps {
  field: MinuteField;
  text: string;
  onChange: (text: string) => void;
}

export function MinuteStepper({ field, text, onChange }: MinuteStepperProps): ReactNode {
  const { label, min, max } = MINUTE_FIELDS[field];
  const isInvalid = parseInteger(text, { min, max }) === null;

  function stepMinutes(delta: number): void {
    const minutes = parseInteger(text, { min: 0, max: Infinity }) ?? 0;
    onChange(String(clamp(minutes + delta, min, max)));
  }

  return (
    <Row gap={4} style={{ paddingVertical: 6 }}>
      <Column fill>
        <Text>{label}</Text>
        {isInvalid ? <FieldError message={`Enter ${min} to ${max} minutes`} /> : <Caption>Minutes</Caption>}
      </Column>
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        variant="raised"
        repeatable
        onPress={() => stepMinutes(-1)}
      />
      <TextField
        label={`${label} in minutes`}
        numeric
        returnKeyType="done"
        maxLength={4}
        invalid={isInvalid}
        value={text}
        onChangeText={onChange}
        style={{ width: 48 }}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        variant="raised"
        repeatable
        onPress={() => stepMinutes(1)}
      />
    </Row>
  );
}
