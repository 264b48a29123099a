import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { getRunningScore } from '@/logic/match/periods';
import { getOpponent, type Team } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';
import { describeRuleError } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';

import { ListCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SheetScreen } from '../ui/SheetScreen';
import { TeamStripe } from '../ui/TeamStripe';
import { Paragraph, Text } from '../ui/Text';

function ScoreCorrectionRow({ team }: { team: Team }): ReactNode {
  const { config, state } = useMatch();
  const { dispatchCommand } = useMatchCommands();
  const teamName = formatTeamName(config, team);
  return (
    <Row gap={12} style={styles.scoreRow}>
      <TeamStripe team={team} />
      <Text variant="strong" numberOfLines={2} fill>
        {teamName}
      </Text>
      <IconButton
        icon={Minus}
        label={`Remove a point from ${teamName}`}
        variant="raised"
        onPress={() => dispatchCommand({ type: 'SCORE_CORRECTION', team, delta: -1 })}
      />
      <Text variant="mediumNumber" color={`team${team}Text`} align="center" style={styles.score}>
        {getRunningScore(state)[team]}
      </Text>
      <IconButton
        icon={Plus}
        label={`Add a point to ${teamName}`}
        variant="raised"
        onPress={() => dispatchCommand({ type: 'SCORE_CORRECTION', team, delta: 1 })}
      />
    </Row>
  );
}

export function CorrectionsSheet(): ReactNode {
  const { config, state } = useMatch();
  const { dispatchCommand, getRefusalReason } = useMatchCommands();
  const { replaceSheet } = useSheets();
  const teams = useDisplayOrder();
  const turnCorrection = { type: 'TURN_CORRECTION', team: getOpponent(state.raidingTeam) } as const;
  return (
    <SheetScreen title="Corrections">
      <Paragraph>
        Make the scoreboard agree with the referee. Each change is logged and can be undone.
      </Paragraph>
      <ListCard>
        {teams.map((team) => (
          <ScoreCorrectionRow key={team} team={team} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          label="Switch the raiding team"
          caption={`${formatTeamName(config, state.raidingTeam)} raid next`}
          icon={ArrowLeftRight}
          disabledReason={getRefusalReason(turnCorrection)}
          onPress={() => dispatchCommand(turnCorrection)}
        />
        <ListRow
          label="Move a player"
          caption="Between the court and the out queue"
          icon={Users}
          showChevron
          disabledReason={state.tieBreak ? describeRuleError(config, { code: 'IN_TIE_BREAK' }) : undefined}
          onPress={() => replaceSheet('move-player')}
        />
        <ListRow
          label="Set the clock"
          icon={Clock}
          showChevron
          disabledReason={getRefusalReason({ type: 'CLOCK_CORRECTION', remainingMs: 0 })}
          onPress={() => replaceSheet('clock')}
        />
      </ListCard>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ scoreRow: { minHeight: 60 }, score: { minWidth: 40 } });
