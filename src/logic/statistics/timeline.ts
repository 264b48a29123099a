import { MINUTE_MS } from '../match/constants';
import { getScore } from '../match/periods';
import type { PerTeam, Team } from '../match/team';
import type { Match } from '../match/types';

import { getRegularPlaySteps } from './raidFigures';

export interface TimelinePoint {
  position: number;
  score: PerTeam<number>;
}

export interface Timeline {
  /** The unit of every position. Raids replace minutes when the clock ran for less than one minute. */
  unit: 'MINUTE' | 'RAID';
  endPosition: number;
  points: TimelinePoint[];
  periodBoundaries: number[];
  lonas: (TimelinePoint & { team: Team })[];
}

export function calculateTimeline(match: Match): Timeline {
  const playedMinutes = (match.state.periodStartClockMs + match.progress.elapsedInPeriodMs) / MINUTE_MS;
  const timeline: Timeline = {
    unit: playedMinutes < 1 ? 'RAID' : 'MINUTE',
    endPosition: 0,
    points: [{ position: 0, score: { A: 0, B: 0 } }],
    periodBoundaries: [],
    lonas: [],
  };

  let position = 0;
  for (const { event, after, points, lonas } of getRegularPlaySteps(match)) {
    // A clock correction can decrease matchClockMs; positions never decrease.
    if (timeline.unit === 'MINUTE') position = Math.max(position, event.matchClockMs / MINUTE_MS);
    else if (event.type === 'RAID') position += 1;

    const point = { position, score: getScore(after) };
    if (points.A !== 0 || points.B !== 0 || lonas.length > 0) timeline.points.push(point);
    timeline.lonas.push(...lonas.map(({ team }) => ({ ...point, team })));
    if (event.type === 'PERIOD_END' && (event.nextPeriod === 'H2' || event.nextPeriod === 'OT')) {
      timeline.periodBoundaries.push(position);
    }
  }
  return { ...timeline, endPosition: Math.max(1, position, playedMinutes) };
}
