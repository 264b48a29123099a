import sortBy from 'lodash/sortBy';

import { MAX_NAME_LENGTH } from '../limits';
import type { MatchOverview } from '../match/overview';
import { formatJersey } from '../text/format';
import { getNameKey, getSearchKey, splitCharacters, validateNameLength } from '../text/names';

export interface SavedPlayer {
  id: string;
  /** Empty for a player who has only a jersey number, or who is auto-named. */
  name: string;
  jersey: number | null;
  starter: boolean;
}

export interface SavedTeam {
  id: string;
  name: string;
  /** Empty until the user edits the squad. */
  players: SavedPlayer[];
}

/** Returns null for an auto-named player. */
export function getSavedPlayerLabel({ name, jersey }: SavedPlayer): string | null {
  if (name !== '') return name;
  return formatJersey(jersey);
}

export function findTeamByName(teams: SavedTeam[], name: string): SavedTeam | undefined {
  const nameKey = getNameKey(name);
  return teams.find((team) => getNameKey(team.name) === nameKey);
}

/** Returns the user-facing error, or undefined when the name is valid. */
export function validateTeamName(name: string): string | undefined {
  return getNameKey(name) === '' ? 'Enter a team name' : validateNameLength(name);
}

export function validateUniqueTeamName(name: string, otherTeams: SavedTeam[]): string | undefined {
  return (
    validateTeamName(name) ?? (findTeamByName(otherTeams, name) ? 'Another team has this name' : undefined)
  );
}

/** Appends " (2)", " (3)" and so on to each new team whose name is taken. */
export function assignUniqueNames(newTeams: SavedTeam[], savedTeams: SavedTeam[]): SavedTeam[] {
  const takenKeys = new Set(savedTeams.map(({ name }) => getNameKey(name)));
  return newTeams.map((team) => {
    let { name } = team;
    for (let copyNumber = 2; takenKeys.has(getNameKey(name)); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      name =
        splitCharacters(team.name)
          .slice(0, MAX_NAME_LENGTH - suffix.length)
          .join('')
          .trim() + suffix;
    }
    takenKeys.add(getNameKey(name));
    return { ...team, name };
  });
}

/** `overviews` is sorted newest first. Teams without a match come last. */
export function sortTeamsByLastMatch(teams: SavedTeam[], overviews: MatchOverview[]): SavedTeam[] {
  const recentTeamIds = new Set(overviews.flatMap(({ teamAId, teamBId }) => [teamAId, teamBId]));
  const rankByTeamId = new Map([...recentTeamIds].map((teamId, rank) => [teamId, rank]));
  return sortBy(teams, ({ id }) => rankByTeamId.get(id) ?? Infinity);
}

export function searchTeams(teams: SavedTeam[], query: string): SavedTeam[] {
  const queryKey = getSearchKey(query);
  return teams.filter(({ name }) => getSearchKey(name).includes(queryKey));
}
