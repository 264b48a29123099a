import dayjs from 'dayjs';

import { MAX_NAME_LENGTH } from '../limits';
import type { MatchConfig } from '../match/types';
import { normalizeName } from '../text/names';

/** Characters that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%.[\]{}^`]/g;

/** The result has at most 30 code points, which keeps a two-team name below the 255-byte file name limit. */
function sanitizeName(name: string): string {
  const codePoints = [...normalizeName(name.replace(RESERVED_CHARACTERS, ' '))];
  // A code point outside the basic plane takes 4 bytes instead of at most 3.
  const maxLength = codePoints.some((codePoint) => codePoint.length > 1)
    ? MAX_NAME_LENGTH * 0.75
    : MAX_NAME_LENGTH;
  return codePoints.slice(0, maxLength).join('').trim() || 'Team';
}

function formatFileDate(date: string | number): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function getMatchBaseName({ teamAName, teamBName, createdAt }: MatchConfig): string {
  return `${sanitizeName(teamAName)} v ${sanitizeName(teamBName)} ${formatFileDate(createdAt)}`;
}

export function getBackupBaseName(epochMs: number): string {
  return `Raidbook backup ${formatFileDate(epochMs)}`;
}
