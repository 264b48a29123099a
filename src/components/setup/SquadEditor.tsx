import uniqBy from 'lodash/uniqBy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { MAX_SQUAD_SIZE, STARTER_COUNT } from '@/logic/match/constants';
import { createPastedSquad, type PastedSquad } from '@/logic/setup/pastedSquad';
import {
  appendPlayer,
  countStarters,
  padSquad,
  validatePlayerDraft,
  type PlayerDraft,
} from '@/logic/setup/squadDraft';
import { formatCount } from '@/logic/text/format';
import { useServices } from '@/store/ServicesContext';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/Text';

import { PasteForm, RejectedLinesNotice } from './PasteForm';
import { PlayerFieldHeadings, PlayerFields } from './PlayerFields';

export interface SquadEditorProps {
  squad: PlayerDraft[];
  /** Followed by the row number in the placeholder of a blank name. */
  autoNamePrefix: string;
  onChange: (squad: PlayerDraft[]) => void;
  /** Null while the paste form is closed. The parent form owns it, so that leaving asks before discarding it. */
  pasteText: string | null;
  onPasteTextChange: (pasteText: string | null) => void;
}

export function SquadEditor({
  squad,
  autoNamePrefix,
  onChange,
  pasteText,
  onPasteTextChange,
}: SquadEditorProps): ReactNode {
  const { createId } = useServices();
  const nameInputs = useRef<(TextInput | null)[]>([]);
  const [initialSquad] = useState(squad);
  const [lastPaste, setLastPaste] = useState<(PastedSquad & { previousSquad: PlayerDraft[] }) | null>(null);
  const starterCount = countStarters(squad);
  const isFull = squad.length >= MAX_SQUAD_SIZE;

  function applyPaste(pastedSquad: PastedSquad): void {
    onChange(createPastedSquad(pastedSquad.players, uniqBy([...squad, ...initialSquad], 'id'), createId));
    setLastPaste({ ...pastedSquad, previousSquad: squad });
    onPasteTextChange(null);
  }

  function undoPaste(previousSquad: PlayerDraft[]): void {
    onChange(previousSquad);
    setLastPaste(null);
  }

  if (pasteText !== null) {
    return (
      <PasteForm
        text={pasteText}
        onTextChange={onPasteTextChange}
        onPaste={applyPaste}
        onClose={() => onPasteTextChange(null)}
      />
    );
  }
  return (
    <Column gap={8}>
      <Row gap={8}>
        <SectionLabel color={starterCount === STARTER_COUNT ? 'textSecondary' : 'danger'} fill>
          {`${starterCount} of ${STARTER_COUNT} starters`}
        </SectionLabel>
        <Button
          label="Paste a squad"
          icon={ClipboardPaste}
          variant="secondary"
          size="small"
          onPress={() => onPasteTextChange('')}
        />
      </Row>
      {lastPaste && (
        <>
          <Notice
            message={`Pasted ${formatCount(lastPaste.players.length, 'player')}. Check them below.`}
            action={{ label: 'Undo paste', onPress: () => undoPaste(lastPaste.previousSquad) }}
          />
          <RejectedLinesNotice rejectedLines={lastPaste.rejectedLines} />
        </>
      )}
      <PlayerFieldHeadings />
      {squad.map((player, index) => (
        <PlayerFields
          key={player.id}
          player={player}
          rowNumber={index + 1}
          namePlaceholder={player.jersey === '' ? `${autoNamePrefix}${index + 1}` : 'Name'}
          errors={validatePlayerDraft(squad, player)}
          nameInputRef={(input) => {
            nameInputs.current[index] = input;
          }}
          onFocusNext={index < squad.length - 1 ? () => nameInputs.current[index + 1]?.focus() : undefined}
          onChange={(changes) =>
            onChange(squad.map((other) => (other === player ? { ...player, ...changes } : other)))
          }
          onRemove={() =>
            onChange(
              padSquad(
                squad.filter((other) => other !== player),
                createId,
              ),
            )
          }
        />
      ))}
      <Button
        label={isFull ? `${MAX_SQUAD_SIZE} players is a full squad` : 'Add player'}
        icon={isFull ? undefined : Plus}
        variant="secondary"
        disabled={isFull}
        repeatable
        onPress={() => onChange(appendPlayer(squad, createId()))}
      />
    </Column>
  );
}
