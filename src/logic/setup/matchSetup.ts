import { getSquad } from '../match/side';
import { getTeamName, mapTeams, TEAMS, type PerTeam, type Team } from '../match/team';
import type { MatchConfig, Player } from '../match/types';
import { findTeamByName, getSavedPlayerLabel, validateTeamName, type SavedTeam } from '../teams/savedTeam';
import { formatJersey } from '../text/format';
import { getNameKey, normalizeName } from '../text/names';

import {
  getInvalidMinuteFields,
  getMatchOptions,
  getMatchTimings,
  MINUTE_FIELDS,
  type MatchOptions,
} from './matchOptions';
import {
  convertToPlayerDraft,
  convertToSavedPlayer,
  padSquad,
  reuseKnownPlayerIds,
  validateSquad,
  type PlayerDraft,
} from './squadDraft';

/** The New Match form, as typed. */
export interface MatchSetup {
  teamNames: PerTeam<string>;
  /** Null until the user edits a squad. The side then plays with its saved squad, or with auto-named players. */
  editedSquads: PerTeam<PlayerDraft[] | null>;
  firstRaider: Team;
  options: MatchOptions;
}

export interface SetupErrors {
  teamNames: PerTeam<string | undefined>;
  squads: PerTeam<string | undefined>;
  /** Why Start is disabled; undefined when the setup is valid. */
  summary: string | undefined;
}

export function createBlankSetup(options: MatchOptions): MatchSetup {
  return { teamNames: { A: '', B: '' }, editedSquads: { A: null, B: null }, firstRaider: 'A', options };
}

/** Uses each team as it is saved now, found by id or else by name. A deleted team is rebuilt from the match. */
export function createRematchSetup(
  config: MatchConfig,
  savedTeams: SavedTeam[],
  createId: () => string,
): MatchSetup {
  const teams = mapTeams(
    (team) =>
      savedTeams.find(({ id }) => id === config[`team${team}Id`]) ??
      findTeamByName(savedTeams, getTeamName(config, team)),
  );
  const copySquad = (team: Team): PlayerDraft[] =>
    getSquad(config, team).map(({ savedPlayerId, label, jersey, starter }) => {
      const name = savedPlayerId === null || label === formatJersey(jersey) ? '' : label;
      return convertToPlayerDraft({ id: createId(), name, jersey, starter });
    });
  return {
    ...createBlankSetup(getMatchOptions(config)),
    teamNames: mapTeams((team) => teams[team]?.name ?? getTeamName(config, team)),
    editedSquads: mapTeams((team) => (teams[team] ? null : copySquad(team))),
  };
}

/**
 * Ignores an edit that would replace the named team's squad by accident: one made to another team's squad, or
 * to auto-named players, before this name was typed.
 */
function getEditedSquad(setup: MatchSetup, team: Team, savedTeams: SavedTeam[]): PlayerDraft[] | null {
  const squad = setup.editedSquads[team];
  const namedTeam = findTeamByName(savedTeams, setup.teamNames[team]);
  if (!squad || !namedTeam || namedTeam.players.length === 0) return squad;

  const playerIds = new Set(squad.map(({ id }) => id));
  const sourceTeams = savedTeams.filter(({ players }) => players.some(({ id }) => playerIds.has(id)));
  if (sourceTeams.length > 0) return sourceTeams.includes(namedTeam) ? squad : null;
  return squad.some(({ name, jersey }) => name !== '' || jersey !== '') ? squad : null;
}

export function validateMatchSetup(setup: MatchSetup, savedTeams: SavedTeam[] = []): SetupErrors {
  const { teamNames, options } = setup;
  const editedSquads = mapTeams((team) => getEditedSquad(setup, team, savedTeams));
  const nameErrors = mapTeams((team) => validateTeamName(teamNames[team]));
  if (getNameKey(teamNames.A) === getNameKey(teamNames.B)) {
    nameErrors.B ??= 'The two teams need different names';
  }
  const squadErrors = mapTeams((team) =>
    editedSquads[team] ? validateSquad(editedSquads[team]) : undefined,
  );
  const [invalidMinuteField] = getInvalidMinuteFields(options);

  let summary: string | undefined;
  if (TEAMS.some((team) => getNameKey(teamNames[team]) === '')) summary = 'Enter both team names to start';
  else if (nameErrors.A ?? nameErrors.B) summary = 'Fix the team names to start';
  else if (squadErrors.A ?? squadErrors.B) summary = 'Fix the squad to start';
  else if (invalidMinuteField) {
    summary = `Fix the ${MINUTE_FIELDS[invalidMinuteField].label.toLowerCase()} to start`;
  }
  return { teamNames: nameErrors, squads: squadErrors, summary };
}

function getSavedSquad(setup: MatchSetup, team: Team, savedTeams: SavedTeam[]): PlayerDraft[] {
  return findTeamByName(savedTeams, setup.teamNames[team])?.players.map(convertToPlayerDraft) ?? [];
}

/** Returns the edited squad, else the saved one. An empty squad means seven auto-named players. */
export function getSetupSquad(setup: MatchSetup, team: Team, savedTeams: SavedTeam[]): PlayerDraft[] {
  return getEditedSquad(setup, team, savedTeams) ?? getSavedSquad(setup, team, savedTeams);
}

function resolveTeam(
  setup: MatchSetup,
  team: Team,
  savedTeams: SavedTeam[],
  createId: () => string,
): SavedTeam {
  const name = setup.teamNames[team];
  const identity = findTeamByName(savedTeams, name) ?? { id: createId(), name: normalizeName(name) };
  const squad = reuseKnownPlayerIds(
    getSetupSquad(setup, team, savedTeams),
    getSavedSquad(setup, team, savedTeams),
  );
  return { ...identity, players: squad.map(convertToSavedPlayer) };
}

function createPlayers(team: Team, savedTeam: SavedTeam, createId: () => string): Player[] {
  const squad = padSquad(savedTeam.players.map(convertToPlayerDraft), createId).map(convertToSavedPlayer);
  return squad.map((player, index) => {
    const id = `${team}${index + 1}`;
    const label = getSavedPlayerLabel(player);
    const savedPlayerId = label === null ? null : player.id;
    return { id, team, label: label ?? id, jersey: player.jersey, starter: player.starter, savedPlayerId };
  });
}

/** Converts a valid setup to a match configuration and the two teams to save. */
export function resolveMatchSetup(
  setup: MatchSetup,
  savedTeams: SavedTeam[],
  { epochMs, createId }: { epochMs: number; createId: () => string },
): { config: MatchConfig; teams: PerTeam<SavedTeam> } {
  const { format, superTackleEnabled, doOrDieEnabled } = setup.options;
  const teams = mapTeams((team) => resolveTeam(setup, team, savedTeams, createId));
  const config = {
    id: createId(),
    teamAId: teams.A.id,
    teamBId: teams.B.id,
    teamAName: teams.A.name,
    teamBName: teams.B.name,
    format,
    ...getMatchTimings(setup.options),
    superTackleEnabled,
    doOrDieEnabled,
    firstRaider: setup.firstRaider,
    createdAt: new Date(epochMs).toISOString(),
    players: TEAMS.flatMap((team) => createPlayers(team, teams[team], createId)),
  };
  return { config, teams };
}
