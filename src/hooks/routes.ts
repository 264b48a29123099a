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
  'log',
  'edit-event',
  'abandon',
] as const;

export type MatchSheetName = (typeof MATCH_SHEET_NAMES)[number];

export function getMatchHref(
  matchId: string,
  screenName: MatchSheetName | 'live' | 'summary' | 'image',
  params: { playerId?: string; eventId?: string } = {},
): Href {
  return { pathname: `/match/[matchId]/${screenName}`, params: { matchId, ...params } };
}
