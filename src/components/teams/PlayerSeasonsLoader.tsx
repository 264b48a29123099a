import type { ReactNode } from 'react';

import { usePlayerSeasons } from '@/hooks/useTeamResults';
import type { PlayerSeason } from '@/logic/teams/playerSeason';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import { formatCount } from '@/logic/text/format';

import { LoadingIndicator, ReadFailure } from '../ui/LoadStates';
import { Notice } from '../ui/Notice';

interface PlayerSeasonsLoaderProps {
  team: SavedTeam;
  children: (seasons: PlayerSeason[]) => ReactNode;
}

export function PlayerSeasonsLoader({ team, children }: PlayerSeasonsLoaderProps): ReactNode {
  const result = usePlayerSeasons(team);
  if (result.status === 'LOADING') return <LoadingIndicator />;
  if (result.status === 'ERROR') return <ReadFailure onRetry={result.retry} />;

  const { seasons, unreadableCount } = result.value;
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={`These totals leave out ${formatCount(unreadableCount, 'unreadable match', 'unreadable matches')}.`}
        />
      )}
      {children(seasons)}
    </>
  );
}
