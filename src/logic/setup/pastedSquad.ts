import { MAX_JERSEY_NUMBER, MAX_NAME_LENGTH, MAX_PASTE_LENGTH } from '../limits';
import { padSquad, parseJersey, reuseKnownPlayerIds, type PlayerDraft } from './squadDraft';
import { MAX_SQUAD_SIZE, STARTER_COUNT } from '../match/constants';
import type { Result } from '../result';
import { formatCount } from '../text/format';
import { normalizeName, validateNameLength } from '../text/names';
import { convertToAsciiDigits } from '../text/numbers';

/** Digits that are not part of a word, with any "#" or "No." before them. */
const NUMBER = /(?:\b(?:no|jersey)\.?\s*|#\s*)?\b\d+\b/gi;
const LIST_NUMBER = /^\s*\d+[.)](?!\d)/;
const CELL_SEPARATOR = /[\t,;|]/;
const EDGE_PUNCTUATION = /^[\s"'“”*_•·.:=()[\]–—-]+|[\s"“”*_•·:=([–—-]+$/g;
const HEADING_WORDS = /\b(s|sl|sr|no|number|jersey|shirt|chest|names?|players?|role|position)\b|[\s.,;|#"]/gi;
const MAX_NAME_CELL_COUNT = 2;

interface PastedPlayer {
  name: string;
  jersey: number | null;
}

export interface RejectedLine {
  lineNumber: number;
  text: string;
  reason: string;
}

export interface PastedSquad {
  players: PastedPlayer[];
  rejectedLines: RejectedLine[];
}

function findNumbers(text: string): string[] {
  return (text.match(NUMBER) ?? []).map((match) => match.replace(/\D/g, ''));
}

function parseLine(line: string): Result<PastedPlayer, string> {
  if (line.trim().endsWith(':') || line.replace(HEADING_WORDS, '') === '') {
    return { ok: false, error: 'looks like a heading' };
  }
  // In "1. Arjun 7" the first number is a list position; in "7. Arjun" it is the jersey.
  const text = findNumbers(line).length === 2 ? line.replace(LIST_NUMBER, '') : line;
  const [digits, ...otherNumbers] = findNumbers(text);
  if (otherNumbers.length > 0) return { ok: false, error: 'has more than one number' };

  const jersey = digits === undefined ? null : parseJersey(digits);
  if (digits !== undefined && jersey === null)
    return { ok: false, error: `has a number over ${MAX_JERSEY_NUMBER}` };

  const nameCells = text
    .replace(NUMBER, '\t')
    .split(CELL_SEPARATOR)
    .map((cell) => normalizeName(cell).replace(EDGE_PUNCTUATION, ''))
    .filter((cell) => cell !== '');
  const name = nameCells.join(' ');
  if (nameCells.length > MAX_NAME_CELL_COUNT) return { ok: false, error: 'has several names' };
  if (validateNameLength(name)) return { ok: false, error: `has a name over ${MAX_NAME_LENGTH} characters` };
  if (name === '' && jersey === null) return { ok: false, error: 'has no name or number' };
  return { ok: true, value: { name, jersey } };
}

function findConflict(players: PastedPlayer[], { jersey }: PastedPlayer): string | null {
  if (players.length === MAX_SQUAD_SIZE) return `is past the limit of ${MAX_SQUAD_SIZE} players`;
  const isDuplicate = jersey !== null && players.some((player) => player.jersey === jersey);
  return isDuplicate ? `repeats jersey ${jersey}` : null;
}

/** Parses one player a line. The error is user-facing. */
export function parsePastedSquad(text: string): Result<PastedSquad, string> {
  if (text.length > MAX_PASTE_LENGTH) {
    return {
      ok: false,
      error: `That is over ${formatCount(MAX_PASTE_LENGTH, 'character')}. Paste only the squad`,
    };
  }
  const squad: PastedSquad = { players: [], rejectedLines: [] };
  text.split(/\r\n|[\r\n\u2028]/).forEach((line, lineIndex) => {
    if (normalizeName(line).replace(/[\s,;]/g, '') === '') return;
    const result = parseLine(convertToAsciiDigits(line));
    const reason = result.ok ? findConflict(squad.players, result.value) : result.error;
    if (reason) squad.rejectedLines.push({ lineNumber: lineIndex + 1, text: normalizeName(line), reason });
    else if (result.ok) squad.players.push(result.value);
  });
  return { ok: true, value: squad };
}

/** The first seven pasted players start. A player who matches one of `knownPlayers` keeps that id. */
export function createPastedSquad(
  players: PastedPlayer[],
  knownPlayers: PlayerDraft[],
  createId: () => string,
): PlayerDraft[] {
  const squad = players.map(({ name, jersey }, index) => ({
    id: createId(),
    name,
    jersey: String(jersey ?? ''),
    starter: index < STARTER_COUNT,
  }));
  return padSquad(reuseKnownPlayerIds(squad, knownPlayers), createId);
}
