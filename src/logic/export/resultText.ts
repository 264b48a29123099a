import compact from 'lodash/compact';

import { getMatchOverview } from '../match/overview';
import type { Match } from '../match/types';
import { getMatchHighlights } from '../statistics/highlights';
import { getHalfTimeScore } from '../statistics/periodScores';
import { getComparisonRows } from '../statistics/teamComparison';
import { formatCount, formatScore } from '../text/format';
import { describeResult, describeMatchDetails, formatTeamName } from '../text/matchText';

export function createResultText(match: Match): string {
  const overview = getMatchOverview(match);
  const halfTimeScore = getHalfTimeScore(match);
  const resultLines = compact([
    `${formatTeamName(overview, 'A')} ${formatScore(overview.score)} ${formatTeamName(overview, 'B')}`,
    describeResult(overview),
    halfTimeScore && `Half time ${formatScore(halfTimeScore)}`,
    describeMatchDetails(match),
  ]);
  const statisticLines = getComparisonRows(match).map(
    ({ label, texts }) => `${label}: ${texts.A} v ${texts.B}`,
  );
  const highlightLines = getMatchHighlights(match).map(
    ({ label, playerNames, points }) => `${label}: ${playerNames}, ${formatCount(points, 'point')}`,
  );
  const paragraphs = [resultLines, statisticLines, highlightLines, ['Scored with Raidbook']];
  return `${compact(paragraphs.map((lines) => lines.join('\n'))).join('\n\n')}\n`;
}
