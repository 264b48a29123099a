import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSheets } from '@/hooks/useSheets';
import { getActivePlayerIds } from '@/logic/match/side';
import { mapTeams } from '@/logic/match/team';
import { formatNamedScore } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { CourtMarkings } from '../match/CourtMarkings';
import { Divider } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { CourtHalf } from './CourtHalf';
import { LonaBanner } from './LonaBanner';

function SquadsButton(): ReactNode {
  const { config, state } = useMatch();
  const { openSheet } = useSheets();
  const [leftTeam, rightTeam] = useDisplayOrder();
  const activeCounts = mapTeams((team) => getActivePlayerIds(state.sides[team]).length);
  return (
    <Touchable
      aria-label="Squads"
      accessibilityHint={`On court: ${formatNamedScore(config, activeCounts)}`}
      onPress={() => openSheet('squads')}
    >
      <Row gap={4} style={styles.footer}>
        <Text
          variant="smallStrong"
          color={`team${leftTeam}Text`}
          fill
        >{`${activeCounts[leftTeam]} on court`}</Text>
        <Text variant="small" color="textSecondary">
          Squads
        </Text>
        <Icon icon={ChevronUp} color="textSecondary" size={16} />
        <Text
          variant="smallStrong"
          color={`team${rightTeam}Text`}
          align="right"
          fill
        >{`${activeCounts[rightTeam]} on court`}</Text>
      </Row>
    </Touchable>
  );
}

export function Court(): ReactNode {
  const teams = useDisplayOrder();
  const { contentWidth } = useLayoutSize();
  const [courtHeight, setCourtHeight] = useState(contentWidth / 2);
  return (
    <Panel fill padded={false}>
      <Row fill onLayout={({ nativeEvent }) => setCourtHeight(nativeEvent.layout.height)}>
        <CourtMarkings teams={teams} />
        {teams.map((team) => (
          <CourtHalf key={team} team={team} width={contentWidth / 2} height={courtHeight} />
        ))}
        <LonaBanner />
      </Row>
      <Divider />
      <SquadsButton />
    </Panel>
  );
}

const styles = StyleSheet.create({ footer: { height: MIN_TOUCH_SIZE, paddingHorizontal: 16 } });
