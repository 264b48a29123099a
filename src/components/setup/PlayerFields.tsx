import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { PlayerDraft, PlayerErrors } from '@/logic/setup/squadDraft';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { SwitchIndicator } from '../ui/Switch';
import { Caption, FieldError, MaxFontScaleContext } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface PlayerFieldsProps {
  player: PlayerDraft;
  rowNumber: number;
  namePlaceholder: string;
  errors: PlayerErrors;
  nameInputRef: Ref<TextInput>;
  onChange: (changes: Partial<PlayerDraft>) => void;
  onRemove: () => void;
  /** Undefined for the last row. */
  onFocusNext: (() => void) | undefined;
}

export function PlayerFieldHeadings(): ReactNode {
  return (
    <MaxFontScaleContext value={1}>
      <Row aria-hidden gap={8}>
        <Caption align="center" style={styles.jerseyHeading}>
          Jersey
        </Caption>
        <Caption fill style={styles.nameHeading}>
          Name
        </Caption>
        <Caption style={styles.starterHeading}>Starter</Caption>
      </Row>
    </MaxFontScaleContext>
  );
}

export function PlayerFields({
  player,
  rowNumber,
  namePlaceholder,
  errors,
  nameInputRef,
  onChange,
  onRemove,
  onFocusNext,
}: PlayerFieldsProps): ReactNode {
  return (
    <Column gap={4}>
      <Row gap={8} align="stretch">
        <TextField
          label={`Player ${rowNumber} jersey number`}
          placeholder="#"
          numeric
          returnKeyType="done"
          maxLength={5}
          invalid={errors.jersey !== undefined}
          value={player.jersey}
          onChangeText={(jersey) => onChange({ jersey })}
        />
        <TextField
          ref={nameInputRef}
          label={`Player ${rowNumber} name`}
          placeholder={namePlaceholder}
          autoCapitalize="words"
          returnKeyType={onFocusNext ? 'next' : 'done'}
          submitBehavior={onFocusNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onFocusNext}
          invalid={errors.name !== undefined}
          value={player.name}
          onChangeText={(name) => onChange({ name })}
          style={styles.name}
        />
        <Touchable
          role="switch"
          aria-label={`Player ${rowNumber} starts`}
          aria-checked={player.starter}
          repeatable
          onPress={() => onChange({ starter: !player.starter })}
          style={styles.starter}
        >
          <SwitchIndicator value={player.starter} />
        </Touchable>
        <IconButton
          icon={X}
          label={`Remove player ${rowNumber}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      <FieldError message={errors.jersey ?? errors.name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  jerseyHeading: { width: 56 },
  nameHeading: { paddingLeft: 15 },
  starterHeading: { width: 82 },
  name: { flex: 1 },
  starter: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  removeButton: { alignSelf: 'center', marginLeft: -6, marginRight: -10 },
});
