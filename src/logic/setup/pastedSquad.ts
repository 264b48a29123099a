import { MAX_JERSEY_NUMBER, MAX_NAME_LENGTH, MAX_PASTE_LENGTH } from '../limits';
import { MAX_SQUAD_SIZE, STARTER_COUNT } from '../match/constants';
import type { Result } from '../result';
import { formatCount } from '../text/format';
import { normalizeName, validateNameLength } from '../text/names';

import { parseHeader, selectPlayerCells, type PastedHeader } from './pastedHeader';
import { cleanLine, findNames, findNumbers, splitCells } from './pastedLine';
import { padSquad, reuseKnownPlayerIds, type PlayerDraft } from './squadDraft';

const BLANK_ROW = /^[ ,;|]*$/;
const HEADING_WORD =
  /\b(?:squad|team|line-?up|playing|starting|starters|players|names?|jersey|subs|substitutes|reserves|bench|raiders|defenders|rounders|coach|manager)\b| vs\b/i;
const LEADING_INTEGER = /^[^\p{L}\d]*(\d+)(?!\.?\d)/u;
/** Matches "Arjun7" and "7Arjun", but not a label such as "A7". */
const NUMBER_JOINED_TO_WORD = /\d\p{L}|[\p{L}\p{M}]{2}\d/u;
const STRIKETHROUGH = /~.+~/;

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

interface PastedRow {
  lineNumber: number;
  text: string;
  isHeading: boolean;
  /** The number that the line starts with, which is either a jersey or a list position. */
  leadingNumber: number | null;
  numbers: number[];
  names: string[];
}

/** Omits blank rows. A header row selects the columns of the rows after it. */
function readRows(pastedText: string): PastedRow[] {
  const rows: PastedRow[] = [];
  let header: PastedHeader | null = null;
  for (const [lineIndex, rawLine] of pastedText.split(/\r\n|[\r\n\u2028]/).entries()) {
    const line = cleanLine(rawLine);
    const cells = splitCells(line);
    const newHeader = parseHeader(cells);
    header = newHeader ?? header;

    const playerCells = selectPlayerCells(cells, header);
    const names = playerCells.flatMap(findNames);
    const leadingDigits = LEADING_INTEGER.exec(playerCells.join(' '))?.[1];
    rows.push({
      lineNumber: lineIndex + 1,
      text: normalizeName(rawLine),
      isHeading: newHeader !== null || line.trim().endsWith(':') || HEADING_WORD.test(names.join(' ')),
      leadingNumber: leadingDigits === undefined ? null : Number(leadingDigits),
      numbers: playerCells.flatMap(findNumbers),
      names,
    });
  }
  return rows.filter(({ text }) => !BLANK_ROW.test(text));
}

/**
 * Leading numbers are list positions when most of them count up from 1 and at least half are followed by a
 * second number, as in "1. Arjun 7". Otherwise they are jerseys, as in "7. Arjun".
 */
function removeListPositions(rows: PastedRow[]): PastedRow[] {
  const numberedRows = rows.filter(({ isHeading, leadingNumber }) => !isHeading && leadingNumber !== null);
  const sequentialRows = numberedRows.filter(({ leadingNumber }, index) => {
    const previousNumber = numberedRows[index - 1]?.leadingNumber ?? 0;
    return leadingNumber === 1 || leadingNumber === previousNumber + 1;
  });
  const twoNumberRows = numberedRows.filter(({ numbers }) => numbers.length > 1);
  const halfRowCount = numberedRows.length / 2;
  if (sequentialRows.length <= halfRowCount || twoNumberRows.length < halfRowCount) return rows;
  return rows.map((row) => (numberedRows.includes(row) ? { ...row, numbers: row.numbers.slice(1) } : row));
}

function convertToPlayer({ names, numbers }: PastedRow): PastedPlayer {
  return { name: names[0] ?? '', jersey: numbers[0] ?? null };
}

/** Returns the user-facing reason that `row` cannot be added to `players`, or null when it can. */
function validateRow(row: PastedRow, players: PastedPlayer[]): string | null {
  const { name, jersey } = convertToPlayer(row);
  if (row.isHeading) return 'looks like a heading';
  if (STRIKETHROUGH.test(row.text)) return 'is crossed out';
  // A spreadsheet cell that contains a line break arrives as two lines with one quotation mark each.
  if (row.text.split('"').length % 2 === 0) return 'has an unclosed quotation mark';
  if (row.numbers.length > 1) return 'has more than one number';
  if (row.names.length > 1) return 'has several names';
  if (name === '' && jersey === null) return 'has no name or number';
  if (NUMBER_JOINED_TO_WORD.test(name)) return 'needs a space between the name and the number';
  if (validateNameLength(name)) return `has a name over ${MAX_NAME_LENGTH} characters`;
  if (players.length === MAX_SQUAD_SIZE) return `is past the limit of ${MAX_SQUAD_SIZE} players`;
  if (jersey === null) return null;
  if (jersey > MAX_JERSEY_NUMBER) return `has a number over ${MAX_JERSEY_NUMBER}`;
  return players.some((player) => player.jersey === jersey) ? `repeats jersey ${jersey}` : null;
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
  for (const row of removeListPositions(readRows(text))) {
    const reason = validateRow(row, squad.players);
    if (reason) squad.rejectedLines.push({ lineNumber: row.lineNumber, text: row.text, reason });
    else squad.players.push(convertToPlayer(row));
  }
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
