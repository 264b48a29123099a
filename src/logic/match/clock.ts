import clamp from 'lodash/clamp';

import { SECOND_MS, TIMEOUT_DURATION_MS } from './constants';
import { getPeriodLengthMs } from './periods';
import type { ActiveTimeout, Match, MatchConfig, MatchProgress, MatchStatus, ReplayStep } from './types';

export function updateProgress(match: Match, changes: Partial<MatchProgress>): Match {
  return { ...match, progress: { ...match.progress, ...changes } };
}

export function isClockRunning({ progress }: Match): boolean {
  return progress.periodStartEpochMs !== null;
}

export function getMatchStatus(match: Match): MatchStatus {
  if (match.progress.ending) return match.progress.ending.status;
  if (match.state.period === 'BREAK') return 'BREAK';
  return isClockRunning(match) ? 'LIVE' : 'PAUSED';
}

function getElapsedInPeriodMs({ config, state, progress }: Match, epochMs: number): number {
  const runningMs =
    progress.periodStartEpochMs === null ? 0 : Math.max(0, epochMs - progress.periodStartEpochMs);
  return Math.min(progress.elapsedInPeriodMs + runningMs, getPeriodLengthMs(config, state));
}

export function getMatchClockMs(match: Match, epochMs: number): number {
  return match.state.periodStartClockMs + getElapsedInPeriodMs(match, epochMs);
}

export function getCountdownRemainingMs(startEpochMs: number, durationMs: number, epochMs: number): number {
  return clamp(startEpochMs + durationMs - epochMs, 0, durationMs);
}

/** Returns the time left in the current period, the break included. */
export function getRemainingMs(match: Match, epochMs: number): number {
  const { config, state } = match;
  if (state.period === 'BREAK') {
    return getCountdownRemainingMs(Date.parse(state.periodStartedAt), config.breakSec * SECOND_MS, epochMs);
  }
  return getPeriodLengthMs(config, state) - getElapsedInPeriodMs(match, epochMs);
}

/** Whether `getRemainingMs` changes with time. */
export function isPeriodCountingDown(match: Match): boolean {
  const status = getMatchStatus(match);
  return status === 'LIVE' || status === 'BREAK';
}

export function getTimeoutRemainingMs(timeout: ActiveTimeout, epochMs: number): number {
  return getCountdownRemainingMs(timeout.startEpochMs, TIMEOUT_DURATION_MS, epochMs);
}

/** Returns the time that was left in the period when the event was logged. */
export function getEventRemainingMs(
  config: MatchConfig,
  { event, before }: Pick<ReplayStep, 'event' | 'before'>,
): number {
  return getPeriodLengthMs(config, before) - (event.matchClockMs - before.periodStartClockMs);
}

/**
 * Samples the clock at `epochMs`: pauses it at 0:00 and ends an expired timeout. Timestamps that are in the
 * future, because the system clock moved backwards, move to `epochMs` so that their countdowns continue.
 */
export function synchronizeClock(match: Match, epochMs: number): Match {
  const { activeTimeout } = match.progress;
  const isTimeoutActive = activeTimeout !== null && getTimeoutRemainingMs(activeTimeout, epochMs) > 0;
  return updateProgress(match, {
    elapsedInPeriodMs: getElapsedInPeriodMs(match, epochMs),
    periodStartEpochMs: isClockRunning(match) && getRemainingMs(match, epochMs) > 0 ? epochMs : null,
    activeTimeout: isTimeoutActive
      ? { ...activeTimeout, startEpochMs: Math.min(activeTimeout.startEpochMs, epochMs) }
      : null,
  });
}

/** Pauses a synchronized clock at `elapsedInPeriodMs` and ends any timeout. */
export function stopClock(match: Match, elapsedInPeriodMs: number = match.progress.elapsedInPeriodMs): Match {
  return updateProgress(match, { periodStartEpochMs: null, elapsedInPeriodMs, activeTimeout: null });
}

/** Adds `offsetMs` to the elapsed time of a synchronized clock, which stays running or paused. */
export function shiftClock(match: Match, offsetMs: number): Match {
  const periodLengthMs = getPeriodLengthMs(match.config, match.state);
  return updateProgress(match, {
    elapsedInPeriodMs: clamp(match.progress.elapsedInPeriodMs + offsetMs, 0, periodLengthMs),
  });
}

/** Whether the clock of a timed period has stopped at 0:00. */
export function hasPeriodExpired({ config, state, progress }: Match): boolean {
  const periodLengthMs = getPeriodLengthMs(config, state);
  return periodLengthMs > 0 && progress.elapsedInPeriodMs >= periodLengthMs;
}
