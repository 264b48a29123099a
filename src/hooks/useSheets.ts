import { router } from 'expo-router';

import { useMatch } from '@/store/MatchContext';

import { getMatchHref, type MatchSheetName, type SheetParams } from './routes';

type OpenSheet = (sheetName: MatchSheetName, params?: SheetParams) => void;

/** `replaceSheet` is for a sheet that leads to another, so that closing the second returns to the scoreboard. */
export function useSheets(): { openSheet: OpenSheet; replaceSheet: OpenSheet } {
  const matchId = useMatch().config.id;
  return {
    openSheet: (sheetName, params) => router.navigate(getMatchHref(matchId, sheetName, params)),
    replaceSheet: (sheetName, params) => router.replace(getMatchHref(matchId, sheetName, params)),
  };
}
