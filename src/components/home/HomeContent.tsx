import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStartOfDay } from '@/hooks/useStartOfDay';
import { useVisibleMatchCatalog } from '@/hooks/useVisibleMatchCatalog';
import { formatCount } from '@/logic/text/format';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { MatchListCard } from '../match/MatchListCard';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionLabel, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { FirstLaunch } from './FirstLaunch';
import { NewMatchButton } from './NewMatchButton';
import { ResumeCard } from './ResumeCard';

const RECENT_MATCH_COUNT = 5;

function openHistory(): void {
  router.navigate('/history');
}

function RecentMatches(): ReactNode {
  const todayEpochMs = useStartOfDay();
  const overviews = useVisibleMatchCatalog('overviews')
    .filter(({ status }) => status === 'FINISHED')
    .slice(0, RECENT_MATCH_COUNT);
  return (
    <Column gap={12}>
      <Row style={styles.heading}>
        <SectionLabel fill>Recent matches</SectionLabel>
        <Touchable role="link" onPress={openHistory} style={styles.historyLink}>
          <Text variant="smallStrong" color="accentText">
            History
          </Text>
        </Touchable>
      </Row>
      {overviews.length === 0 && (
        <Text variant="small" color="textSecondary">
          Your last five results will appear here.
        </Text>
      )}
      {overviews.map((overview) => (
        <MatchListCard key={overview.id} overview={overview} todayEpochMs={todayEpochMs} />
      ))}
    </Column>
  );
}

export function HomeContent(): ReactNode {
  const endedCount = useVisibleMatchCatalog('overviews').length;
  const unreadableCount = useVisibleMatchCatalog('unreadableMatches').length;
  const isIndexNewerFormat = useVisibleMatchCatalog('isIndexNewerFormat');
  const unfinishedMatches = useVisibleMatchCatalog('loadedMatches').filter(
    ({ progress }) => !progress.ending,
  );
  return (
    <ScrollContent gap={12}>
      {isIndexNewerFormat && (
        <Notice message="A newer version of Raidbook has used this phone’s data. Please update the app." />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(unreadableCount, 'match', 'matches')} cannot be opened.`}
          action={{ label: 'See History', onPress: openHistory }}
        />
      )}
      {orderBy(unfinishedMatches, ({ config }) => config.createdAt, 'desc').map((match) => (
        <ResumeCard key={match.config.id} match={match} />
      ))}
      {endedCount + unreadableCount + unfinishedMatches.length === 0 ? (
        <FirstLaunch />
      ) : (
        <>
          <NewMatchButton variant={unfinishedMatches.length > 0 ? 'secondary' : 'primary'} />
          <RecentMatches />
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -4, marginBottom: -12 },
  historyLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 16 },
});
