import dayjs from 'dayjs';

import type { MatchConfig } from '../match/types';
import { normalizeName, splitCharacters } from '../text/names';

/** Characters that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%.[\]{}^`]/g;

/** Keeps a file name with two teams below the 255-byte limit of file systems. */
const MAX_NAME_BYTE_COUNT = 100;

function sanitizeName(name: string): string {
  const characters = splitCharacters(normalizeName(name.replace(RESERVED_CHARACTERS, ' ')));
  while (new TextEncoder().encode(characters.join('')).length > MAX_NAME_BYTE_COUNT) characters.pop();
  return characters.join('').trim() || 'Team';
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
