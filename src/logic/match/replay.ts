import type { Result } from '../result';

import { applyEvent } from './applyEvent';
import type { ActionEvent, MatchEvent } from './events';
import type { RuleError } from './ruleError';
import { getSquad } from './side';
import { mapTeams } from './team';
import type { Match, MatchConfig, MatchProgress, MatchRecord, MatchState, ReplayStep } from './types';
import { validateAction } from './validateAction';

export type MatchResult = Result<Match, RuleError>;

const INITIAL_PROGRESS: MatchProgress = {
  periodStartEpochMs: null,
  elapsedInPeriodMs: 0,
  activeTimeout: null,
  ending: null,
  redoStack: [],
  sidesSwapped: false,
};

function createInitialState(config: MatchConfig): MatchState {
  return {
    period: 'H1',
    overtimeNumber: 0,
    periodStartClockMs: 0,
    periodStartedAt: config.createdAt,
    raidingTeam: config.firstRaider,
    openingTeam: null,
    tieBreak: null,
    sides: mapTeams((team) => ({
      score: 0,
      lonaCount: 0,
      lineup: getSquad(config, team)
        .filter(({ starter }) => starter)
        .map(({ id }) => id),
      outQueue: [],
      sanctions: {},
      consecutiveEmptyRaidCount: 0,
      periodTimeoutCount: 0,
    })),
  };
}

export function createMatch(config: MatchConfig): Match {
  return { config, progress: INITIAL_PROGRESS, events: [], state: createInitialState(config), steps: [] };
}

function isEffectiveAction(event: MatchEvent): event is MatchEvent & ActionEvent {
  return !event.undone && event.type !== 'LONA';
}

/** Derives a match from its log. Fails at the first event that the rules reject. */
export function replayEvents({ config, progress, events }: MatchRecord): MatchResult {
  let state = createInitialState(config);
  const steps: ReplayStep[] = [];
  for (const event of events.filter(isEffectiveAction)) {
    const error = validateAction(config, state, event);
    if (error) return { ok: false, error: { ...error, source: { event, before: state } } };
    const step = applyEvent(config, state, event);
    steps.push(step);
    state = step.after;
  }
  return { ok: true, value: { config, progress, events, state, steps } };
}
