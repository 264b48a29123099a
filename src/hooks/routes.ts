import type { Href } from 'expo-router';

/** The routes under `match/[matchId]/` that are presented over Live Scoreboard. */
export const MATCH_SHEET_NAMES = [
  'raid',
  'timeout',
  'squads',
  'period-end',
  'menu',
  'technical-point',
  'card',
  'suspension',
  'toss',
  'corrections',
  'clock',
  'move-player',
  'log',
  'edit-event',
  'abandon',
] as const;

export type MatchSheetName = (typeof MATCH_SHEET_NAMES)[number];

export type SheetParams = { playerId?: string; eventId?: string };

export function getMatchHref(
  matchId: string,
  screenName: MatchSheetName | 'live' | 'summary' | 'image',
  params: SheetParams = {},
): Href {
  return { pathname: `/match/[matchId]/${screenName}`, params: { matchId, ...params } };
}
