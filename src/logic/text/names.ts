import deburr from 'lodash/deburr';

import { MAX_NAME_LENGTH } from '../limits';

/** Zero-width space, soft hyphen and bidirectional controls, which chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const JOINERS = /\u200C|\u200D/g;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}{0,3}|\p{M}/gu;
const WORD = /[\p{L}\p{N}]\S*/gu;
const MAX_SHORT_LABEL_LENGTH = 3;

/** Returns the name as it is stored: composed, trimmed, with single spaces. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Two names with the same key are the same name. Arabic yeh and kaf map to their Persian forms. */
export function getNameKey(text: string): string {
  return normalizeName(text.normalize('NFKC').replace(JOINERS, ''))
    .toLowerCase()
    .replaceAll('\u064A', '\u06CC')
    .replaceAll('\u0643', '\u06A9');
}

/** Like `getNameKey`, and also ignores Latin accents. */
export function getSearchKey(text: string): string {
  return deburr(getNameKey(text).normalize('NFD'));
}

/** Splits text into characters, each with its combining marks. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_WITH_MARKS) ?? [];
}

/** Returns the user-facing error, or undefined when the length is valid. */
export function validateNameLength(text: string): string | undefined {
  const characterCount = splitCharacters(normalizeName(text)).length;
  return characterCount > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : undefined;
}

interface ChipPlayer {
  label: string;
  jersey: number | null;
}

function abbreviatePlayer({ label, jersey }: ChipPlayer): string {
  if (jersey !== null) return String(jersey);
  if (label.length <= MAX_SHORT_LABEL_LENGTH) return label;

  const words = label.match(WORD) ?? [];
  const characters =
    words.length > 1 ? words.map((word) => splitCharacters(word)[0]) : splitCharacters(label);
  return characters.slice(0, 2).join('').toUpperCase();
}

function getLabelPrefix({ label }: ChipPlayer): string {
  return splitCharacters(label.replaceAll(' ', '')).slice(0, MAX_SHORT_LABEL_LENGTH).join('');
}

/**
 * Returns the jersey number, else a label as short as "A1", else initials. Players of `squad` with the same
 * initials get the start of their names instead, or a sequence number if that is also the same.
 */
export function getChipText(player: ChipPlayer, squad: readonly ChipPlayer[] = []): string {
  const abbreviation = abbreviatePlayer(player);
  const duplicates = squad.filter((other) => abbreviatePlayer(other) === abbreviation);
  if (player.jersey !== null || duplicates.length < 2) return abbreviation;

  const prefix = getLabelPrefix(player);
  const isPrefixUnique = squad.every((other) => other === player || getLabelPrefix(other) !== prefix);
  return isPrefixUnique ? prefix : `${abbreviation}${duplicates.indexOf(player) + 1}`;
}
