import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { SavedTeam } from '@/logic/teams/savedTeam';
import { useTeamCatalog } from '@/store/StoresContext';

import { DataGate } from '../shell/DataGate';
import { NotFoundScreen } from '../shell/NotFound';

/** Passes the team that the route's `teamId` names to `children`. */
export function TeamGate({ children }: { children: (team: SavedTeam) => ReactNode }): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const team = useTeamCatalog().teams.find(({ id }) => id === teamId);
  return <DataGate screenTitle="Team">{team ? children(team) : <NotFoundScreen subject="Team" />}</DataGate>;
}
