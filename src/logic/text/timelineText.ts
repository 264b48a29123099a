import compact from 'lodash/compact';

import { getScore } from '../match/periods';
import { getOpponent, TEAMS } from '../match/team';
import type { Match } from '../match/types';
import { getHalfTimeScore } from '../statistics/periodScores';
import type { Timeline } from '../statistics/timeline';

import { formatCount } from './format';
import { formatNamedScore, formatTeamName } from './matchText';

/** The text alternative of the scoring chart. */
export function describeTimeline(match: Match, timeline: Timeline): string {
  const { config, state } = match;
  if (timeline.points.length === 1) return 'Scoring timeline. No points were scored.';

  const halfTimeScore = getHalfTimeScore(match);
  const teamSentences = TEAMS.map((team) => {
    const maxLead = Math.max(...timeline.points.map(({ score }) => score[team] - score[getOpponent(team)]));
    const lead = maxLead > 0 ? `led by up to ${maxLead}` : 'never led';
    return `${formatTeamName(config, team)} ${lead}, with ${formatCount(state.sides[team].lonaCount, 'lona')}.`;
  });
  return compact([
    'Scoring timeline.',
    halfTimeScore && `Half time: ${formatNamedScore(config, halfTimeScore)}.`,
    `Final score: ${formatNamedScore(config, getScore(state))}.`,
    ...teamSentences,
  ]).join(' ');
}
