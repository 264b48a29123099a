import type { ReactNode } from 'react';

import { parsePastedSquad, type PastedSquad } from '@/logic/setup/pastedSquad';
import { formatCount } from '@/logic/text/format';

import { ConfirmationButtons } from '../ui/Confirmation';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { FieldError, SectionLabel, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function RejectedLinesNotice({ rejectedLines }: Pick<PastedSquad, 'rejectedLines'>): ReactNode {
  if (rejectedLines.length === 0) return null;
  const sentences = rejectedLines.map(
    ({ lineNumber, text, reason }) => `Line ${lineNumber}, “${text}”, ${reason}.`,
  );
  return <Notice tone="danger" message={['Not used:', ...sentences].join('\n')} />;
}

interface PasteFormProps {
  text: string;
  onTextChange: (text: string) => void;
  onPaste: (squad: PastedSquad) => void;
  onClose: () => void;
}

export function PasteForm({ text, onTextChange, onPaste, onClose }: PasteFormProps): ReactNode {
  const result = parsePastedSquad(text);
  const playerCount = result.ok ? result.value.players.length : 0;
  return (
    <Column gap={12}>
      <SectionLabel>Paste a squad</SectionLabel>
      <Text variant="small" color="textSecondary">
        One player a line, from a chat or a spreadsheet. The list replaces this squad, and the first seven
        start.
      </Text>
      <TextField
        label="Squad list"
        placeholder={'7 Name\nName - 12\nName'}
        multiline
        autoFocus
        invalid={!result.ok}
        value={text}
        onChangeText={onTextChange}
      />
      {result.ok ? (
        <RejectedLinesNotice rejectedLines={result.value.rejectedLines} />
      ) : (
        <FieldError message={result.error} />
      )}
      <ConfirmationButtons
        confirmLabel={playerCount === 0 ? 'Use players' : `Use ${formatCount(playerCount, 'player')}`}
        disabled={playerCount === 0}
        onConfirm={() => result.ok && onPaste(result.value)}
        onCancel={onClose}
      />
    </Column>
  );
}
