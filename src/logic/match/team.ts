export const TEAMS = ['A', 'B'] as const;

export type Team = (typeof TEAMS)[number];
export type PerTeam<Value> = Record<Team, Value>;

export interface TeamNames {
  teamAName: string;
  teamBName: string;
}

export function getOpponent(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function mapTeams<Value>(getValue: (team: Team) => Value): PerTeam<Value> {
  return { A: getValue('A'), B: getValue('B') };
}

export function getTeamName(names: TeamNames, team: Team): string {
  return team === 'A' ? names.teamAName : names.teamBName;
}

export function getLongestNameLength({ teamAName, teamBName }: TeamNames): number {
  return Math.max(teamAName.length, teamBName.length);
}

/** Returns null when the scores are level. */
export function getLeadingTeam(score: PerTeam<number>): Team | null {
  if (score.A === score.B) return null;
  return score.A > score.B ? 'A' : 'B';
}
