import type { ReactNode } from 'react';

import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { getTeamName } from '@/logic/match/team';
import { isTossRequired } from '@/logic/match/tieBreak';
import { useMatch } from '@/store/MatchContext';

import { CloseScreen } from '../shell/CloseScreen';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { SheetScreen } from '../ui/SheetScreen';
import { Paragraph } from '../ui/Text';

interface TeamChoiceSheetProps {
  title: string;
  message: string;
  actionType: 'TECHNICAL_POINT' | 'TOSS';
}

function TeamChoiceSheet({ title, message, actionType }: TeamChoiceSheetProps): ReactNode {
  const { config } = useMatch();
  const { submitCommand } = useMatchCommands();
  const teams = useDisplayOrder();
  return (
    <SheetScreen title={title}>
      <Paragraph>{message}</Paragraph>
      <Row gap={8} align="stretch" style={{ flexWrap: 'wrap' }}>
        {teams.map((team) => (
          <Button
            key={team}
            label={getTeamName(config, team)}
            variant={`team${team}`}
            size="large"
            style={{ flexGrow: 1, minWidth: '48%', maxWidth: '100%' }}
            onPress={() => submitCommand({ type: actionType, team })}
          />
        ))}
      </Row>
    </SheetScreen>
  );
}

export function TechnicalPointSheet(): ReactNode {
  return (
    <TeamChoiceSheet
      title="Technical point"
      message="Which team gets the point? Nobody is revived, and the same team raids next."
      actionType="TECHNICAL_POINT"
    />
  );
}

export function TossSheet(): ReactNode {
  const { state } = useMatch();
  if (!isTossRequired(state)) return <CloseScreen />;
  const consequence = state.tieBreak?.tossWinners.length === 0 ? 'takes the golden raid' : 'wins the match';
  return (
    <TeamChoiceSheet
      title="Who won the toss?"
      message={`Scores are still level. The winner of this toss ${consequence}.`}
      actionType="TOSS"
    />
  );
}
