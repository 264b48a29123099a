import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockControl } from '@/hooks/useClockControl';
import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { isDoOrDieRaid } from '@/logic/match/raidRules';
import { getActivePlayerIds } from '@/logic/match/side';
import { getLongestNameLength, getTeamName, type Team } from '@/logic/match/team';
import { canTeamRaid } from '@/logic/match/validateRaid';
import { describeStoppedClock, describeTieBreakStage } from '@/logic/text/liveText';
import { formatTeamName, getPeriodLabel } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { useTheme } from '@/store/ThemeContext';
import { RADII, SCREEN_PADDING } from '@/theme/layout';

import { MatchClock } from '../match/MatchClock';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { MaxFontScaleContext, Text } from '../ui/Text';

import { CountDots } from './CountDots';
import { LiveHeader } from './LiveHeader';
import { LonaBanner } from './LonaBanner';
import { MainActionButton } from './MainActionButton';
import { RollingScore } from './RollingScore';
import { SuspensionList } from './SuspensionList';
import { TieBreakTally } from './TieBreakTally';

/** The screen size at which `scale` is 1. */
const REFERENCE_SIZE = { width: 844, height: 390 };
const MAX_LARGE_NAME_LENGTH = 12;

interface ColumnProps {
  scale: number;
  hasLongName: boolean;
}

function TeamColumn({ team, scale, hasLongName }: ColumnProps & { team: Team }): ReactNode {
  const { config, state } = useMatch();
  const { palette } = useTheme();
  const side = state.sides[team];
  const activeCount = getActivePlayerIds(side).length;
  return (
    <Column fill align="center" justify="center" style={styles.teamColumn}>
      <Column justify="flex-end" style={{ height: 60 * scale }}>
        <Text
          variant="title"
          align="center"
          numberOfLines={2}
          style={{ fontSize: (hasLongName ? 24 : 44) * scale }}
        >
          {getTeamName(config, team)}
        </Text>
      </Column>
      <RollingScore team={team} fontSize={180 * scale} />
      {state.tieBreak ? (
        <TieBreakTally team={team} />
      ) : (
        <View accessible role="img" aria-label={`${activeCount} on court`}>
          <CountDots
            team={team}
            filledCount={activeCount}
            totalCount={side.lineup.length}
            size={18 * scale}
          />
        </View>
      )}
      <Row gap={8} style={styles.teamFooter}>
        <Text
          variant="strong"
          color="textSecondary"
          style={{ fontSize: 18 * scale }}
        >{`Lona ${side.lonaCount}`}</Text>
        <SuspensionList team={team} />
      </Row>
      {canTeamRaid(state, team) && (
        <View style={[styles.raidingBar, { backgroundColor: palette[`team${team}Fill`] }]} />
      )}
    </Column>
  );
}

function ClockColumn({ scale, hasLongName }: ColumnProps): ReactNode {
  const match = useMatch();
  const clockControl = useClockControl();
  const { dispatchCommand } = useMatchCommands();
  const { config, state } = match;
  const stoppedText = describeStoppedClock(match);
  const raidingText = hasLongName ? 'Raiding' : `${formatTeamName(config, state.raidingTeam)} raiding`;
  const raidText = isDoOrDieRaid(config, state) ? 'Do-or-die raid' : raidingText;
  return (
    <Column style={{ width: Math.max(204, 220 * scale) }}>
      <Column fill gap={4} align="center" justify="center">
        <Text variant="button" color="textSecondary" style={{ fontSize: 28 * scale }}>
          {getPeriodLabel(config, state)}
          {stoppedText && <Text variant="button" color="accentText">{` ${stoppedText}`}</Text>}
        </Text>
        {state.tieBreak ? (
          <Text variant="smallTitle" align="center">
            {describeTieBreakStage(match, state.tieBreak)}
          </Text>
        ) : (
          <MatchClock match={match} variant="score" style={{ fontSize: 62 * scale }} />
        )}
        {canTeamRaid(state, state.raidingTeam) && (
          <Pill label={raidText} tone={`team${state.raidingTeam}`} filled large />
        )}
      </Column>
      <Row gap={8} style={styles.controls}>
        {clockControl && <IconButton {...clockControl} variant={stoppedText ? 'primary' : 'raised'} />}
        <MainActionButton size="small" flex={1} style={styles.raidButton} />
        <IconButton
          icon={Undo}
          label="Undo"
          variant="raised"
          disabled={match.steps.length === 0}
          repeatable
          onPress={() => dispatchCommand({ type: 'UNDO' })}
        />
      </Row>
    </Column>
  );
}

/** The landscape layout, sized to be read across a hall or on a mirrored TV. */
export function SpectatorDisplay(): ReactNode {
  const { safeWidth, safeHeight } = useLayoutSize();
  const [leftTeam, rightTeam] = useDisplayOrder();
  const hasLongName = getLongestNameLength(useMatch().config) > MAX_LARGE_NAME_LENGTH;
  const scale = Math.min(safeWidth / REFERENCE_SIZE.width, safeHeight / REFERENCE_SIZE.height);
  return (
    <MaxFontScaleContext value={1}>
      <Column fill style={styles.display}>
        <LiveHeader showLastEvent />
        <Row fill align="stretch">
          <TeamColumn key={leftTeam} team={leftTeam} scale={scale} hasLongName={hasLongName} />
          <ClockColumn scale={scale} hasLongName={hasLongName} />
          <TeamColumn key={rightTeam} team={rightTeam} scale={scale} hasLongName={hasLongName} />
        </Row>
        <LonaBanner />
      </Column>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  display: { paddingHorizontal: SCREEN_PADDING },
  teamColumn: { paddingBottom: 24 },
  teamFooter: { minHeight: 44 },
  raidingBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 8,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  controls: { paddingBottom: 20 },
  raidButton: { borderRadius: RADII.pill, paddingHorizontal: 4 },
});
