import { MAX_JERSEY_NUMBER } from '../limits';
import { MAX_SQUAD_SIZE, STARTER_COUNT } from '../match/constants';
import type { SavedPlayer } from '../teams/savedTeam';
import { formatCount } from '../text/format';
import { getNameKey, normalizeName, validateNameLength } from '../text/names';
import { parseInteger } from '../text/numbers';

/** A row of the squad editor, as typed. A row with neither a name nor a jersey is auto-named. */
export interface PlayerDraft {
  id: string;
  name: string;
  jersey: string;
  starter: boolean;
}

export interface PlayerErrors {
  name?: string;
  jersey?: string;
}

function parseJersey(text: string): number | null {
  return parseInteger(text, { min: 0, max: MAX_JERSEY_NUMBER });
}

export function countStarters(squad: readonly { starter: boolean }[]): number {
  return squad.filter(({ starter }) => starter).length;
}

/** Appends an auto-named player, as a starter while there are fewer than seven. */
export function appendPlayer(squad: PlayerDraft[], id: string): PlayerDraft[] {
  return [...squad, { id, name: '', jersey: '', starter: countStarters(squad) < STARTER_COUNT }];
}

/** Appends auto-named players until the squad has seven. */
export function padSquad(squad: PlayerDraft[], createId: () => string): PlayerDraft[] {
  let paddedSquad = squad;
  while (paddedSquad.length < STARTER_COUNT) paddedSquad = appendPlayer(paddedSquad, createId());
  return paddedSquad;
}

export function convertToPlayerDraft({ id, name, jersey, starter }: SavedPlayer): PlayerDraft {
  return { id, name, jersey: jersey === null ? '' : String(jersey), starter };
}

export function convertToSavedPlayer({ id, name, jersey, starter }: PlayerDraft): SavedPlayer {
  return { id, name: normalizeName(name), jersey: parseJersey(jersey), starter };
}

function validateJersey(squad: PlayerDraft[], player: PlayerDraft): string | undefined {
  if (player.jersey.trim() === '') return undefined;
  const jersey = parseJersey(player.jersey);
  if (jersey === null) return `Enter a jersey number from 0 to ${MAX_JERSEY_NUMBER}`;
  const firstWearer = squad.find((other) => parseJersey(other.jersey) === jersey);
  return firstWearer === player ? undefined : `Jersey ${jersey} is already taken`;
}

export function validatePlayerDraft(squad: PlayerDraft[], player: PlayerDraft): PlayerErrors {
  return { name: validateNameLength(player.name), jersey: validateJersey(squad, player) };
}

/** Returns the user-facing reason that the squad cannot play, or undefined when it is valid. */
export function validateSquad(squad: PlayerDraft[]): string | undefined {
  if (squad.length > MAX_SQUAD_SIZE) return `A squad has at most ${MAX_SQUAD_SIZE} players`;
  if (squad.length < STARTER_COUNT) return `Add ${formatCount(STARTER_COUNT - squad.length, 'more player')}`;

  const excessCount = countStarters(squad) - STARTER_COUNT;
  if (excessCount > 0) return `Move ${formatCount(excessCount, 'starter')} to the reserves`;
  if (excessCount < 0) return `Pick ${formatCount(-excessCount, 'more starter')}`;

  return squad
    .map((player) => validatePlayerDraft(squad, player))
    .map(({ name, jersey }) => jersey ?? name)
    .find((error) => error !== undefined);
}

/** Gives each player the id of the known player with the same id, else the same name, else the same jersey. */
export function reuseKnownPlayerIds(squad: PlayerDraft[], knownPlayers: PlayerDraft[]): PlayerDraft[] {
  const hasSameName = (first: PlayerDraft, second: PlayerDraft): boolean =>
    getNameKey(first.name) !== '' && getNameKey(first.name) === getNameKey(second.name);
  const hasSameJersey = (first: PlayerDraft, second: PlayerDraft): boolean =>
    parseJersey(first.jersey) !== null && parseJersey(first.jersey) === parseJersey(second.jersey);
  const predicates: (typeof hasSameName)[] = [
    (first, second) => first.id === second.id,
    (first, second) => hasSameName(first, second) && hasSameJersey(first, second),
    hasSameName,
    hasSameJersey,
  ];

  const knownIdsByPlayer = new Map<PlayerDraft, string>();
  for (const isSamePlayer of predicates) {
    for (const player of squad.filter((candidate) => !knownIdsByPlayer.has(candidate))) {
      const assignedIds = [...knownIdsByPlayer.values()];
      const knownPlayer = knownPlayers.find(
        (known) => !assignedIds.includes(known.id) && isSamePlayer(player, known),
      );
      if (knownPlayer) knownIdsByPlayer.set(player, knownPlayer.id);
    }
  }
  return squad.map((player) => ({ ...player, id: knownIdsByPlayer.get(player) ?? player.id }));
}
