import type { Match } from '../match/types';
import { formatList, isolateName } from '../text/format';

import { calculatePlayerStatistics } from './playerStatistics';
import { getRaiderPoints, type RaidFigures } from './raidFigures';

const CATEGORIES: { label: string; getPoints: (figures: RaidFigures) => number }[] = [
  { label: 'Top raider', getPoints: getRaiderPoints },
  { label: 'Top defender', getPoints: ({ tacklePoints }) => tacklePoints },
];

export interface MatchHighlight {
  label: string;
  /** Every player who shares the highest total. */
  playerNames: string;
  points: number;
}

/** Omits a category in which nobody scored. */
export function getMatchHighlights(match: Match): MatchHighlight[] {
  const statistics = calculatePlayerStatistics(match);
  return CATEGORIES.map(({ label, getPoints }) => {
    const points = Math.max(...statistics.map(({ figures }) => getPoints(figures)));
    const leaders = statistics.filter(({ figures }) => getPoints(figures) === points);
    return { label, playerNames: formatList(leaders.map(({ player }) => isolateName(player.label))), points };
  }).filter(({ points }) => points > 0);
}
