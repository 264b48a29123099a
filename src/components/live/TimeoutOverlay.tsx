import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { getRemainingMs } from '@/logic/match/clock';
import { getRemainingTimeoutCount } from '@/logic/match/periods';
import { getTeamName } from '@/logic/match/team';
import { formatClock, formatCount } from '@/logic/text/format';
import { useMatch } from '@/store/MatchContext';

import { CloseScreen } from '../shell/CloseScreen';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Overlay } from '../ui/Overlay';
import { Panel } from '../ui/Panel';
import { SectionLabel, Text } from '../ui/Text';
import { Title } from '../ui/Title';

import { TimeoutRing } from './TimeoutRing';

export function TimeoutOverlay(): ReactNode {
  const match = useMatch();
  const { submitCommand } = useMatchCommands();
  const { openSheet } = useSheets();
  const { isLandscape } = useLayoutSize();
  const isFocused = useIsFocused();

  function endTimeout(): void {
    submitCommand({ type: 'END_TIMEOUT' });
  }

  // Closing the route alone would reopen it, because the timeout would still be active.
  const handleHardwareBack = useEffectEvent(endTimeout);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleHardwareBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  const timeout = match.progress.activeTimeout;
  if (!timeout) return <CloseScreen />;

  const ring = <TimeoutRing timeout={timeout} size={216} />;
  const remainingTimeouts = formatCount(getRemainingTimeoutCount(match.state, timeout.team), 'timeout');
  return (
    <Overlay label="Timeout" onClose={endTimeout} closesOnScrimPress={false}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
        <Panel gap={24} align="center" style={[styles.panel, { maxWidth: isLandscape ? 600 : 400 }]}>
          {isLandscape && ring}
          <Column fill gap={16} align="center">
            <Column>
              <SectionLabel align="center">Timeout</SectionLabel>
              <Title align="center">{getTeamName(match.config, timeout.team)}</Title>
            </Column>
            {!isLandscape && ring}
            <Text variant="small" color="textSecondary" align="center">
              {`Clock paused at ${formatClock(getRemainingMs(match, timeout.startEpochMs))}\n`}
              {`${remainingTimeouts} left this ${match.state.period === 'OT' ? 'period' : 'half'}`}
            </Text>
            <Row gap={8} align="stretch" style={styles.buttons}>
              <Button
                label="Squads"
                icon={Users}
                variant="secondary"
                flex={1}
                onPress={() => openSheet('squads')}
              />
              <Button label="Resume" icon={Play} flex={1.2} onPress={endTimeout} />
            </Row>
          </Column>
        </Panel>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  panel: { flexDirection: 'row', width: '100%', padding: 20, paddingTop: 24 },
  buttons: { alignSelf: 'stretch' },
});
