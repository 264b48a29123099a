import { getRemainingMs, hasPeriodExpired, stopClock, synchronizeClock, updateProgress } from './clock';
import { editRaid, removeEvent } from './editLog';
import { appendAction, type CommandContext } from './eventLog';
import type { MatchAction, RaidAction } from './events';
import { canFinishMatch } from './periods';
import type { MatchResult } from './replay';
import type { Match } from './types';
import { redoLastAction, undoLastAction } from './undo';
import { validateTimedPeriod } from './validateAction';

export type MatchCommand =
  | MatchAction
  | { type: 'START_CLOCK' }
  | { type: 'PAUSE_CLOCK' }
  | { type: 'SYNCHRONIZE_CLOCK' }
  | { type: 'REBASE_CLOCK'; previousEpochMs: number }
  | { type: 'END_TIMEOUT' }
  | { type: 'UNDO' }
  | { type: 'REDO' }
  | { type: 'FINISH' }
  | { type: 'ABANDON' }
  | { type: 'REOPEN' }
  | { type: 'SWAP_SIDES' }
  | { type: 'EDIT_RAID'; eventId: string; raid: RaidAction }
  | { type: 'REMOVE_EVENT'; eventId: string };

function startClock(match: Match, epochMs: number): MatchResult {
  const error = validateTimedPeriod(match.state);
  if (error) return { ok: false, error };
  if (getRemainingMs(match, epochMs) === 0) return { ok: false, error: { code: 'CLOCK_EXPIRED' } };
  return { ok: true, value: updateProgress(match, { periodStartEpochMs: epochMs, activeTimeout: null }) };
}

function endTimeout(match: Match, epochMs: number): MatchResult {
  const restartsClock = match.progress.activeTimeout?.wasClockRunning && !hasPeriodExpired(match);
  if (restartsClock) return startClock(match, epochMs);
  return { ok: true, value: updateProgress(match, { activeTimeout: null }) };
}

function endMatch(match: Match, status: 'FINISHED' | 'ABANDONED', epochMs: number): MatchResult {
  if (status === 'FINISHED' && !canFinishMatch(match.config, match.state)) {
    return { ok: false, error: { code: 'PERIODS_REMAIN' } };
  }
  const ending = { status, finishedAt: new Date(epochMs).toISOString() };
  return { ok: true, value: updateProgress(stopClock(match), { ending }) };
}

/** The only way to change a match. Pure: a caller can discard the result to preview a command. */
export function executeCommand(
  currentMatch: Match,
  command: MatchCommand,
  context: CommandContext,
): MatchResult {
  if (currentMatch.progress.ending) {
    if (command.type !== 'REOPEN') return { ok: false, error: { code: 'MATCH_ENDED' } };
    return { ok: true, value: updateProgress(currentMatch, { ending: null }) };
  }

  const match = synchronizeClock(currentMatch, context.epochMs);
  switch (command.type) {
    case 'START_CLOCK':
      return startClock(match, context.epochMs);
    case 'PAUSE_CLOCK':
      return { ok: true, value: updateProgress(match, { periodStartEpochMs: null }) };
    case 'SYNCHRONIZE_CLOCK':
      return { ok: true, value: match };
    case 'REBASE_CLOCK':
      // Keeps the time that elapsed up to `previousEpochMs`, after which the system clock moved backwards.
      return {
        ok: true,
        value: synchronizeClock(synchronizeClock(currentMatch, command.previousEpochMs), context.epochMs),
      };
    case 'END_TIMEOUT':
      return endTimeout(match, context.epochMs);
    case 'UNDO':
      return undoLastAction(match);
    case 'REDO':
      return redoLastAction(match);
    case 'FINISH':
      return endMatch(match, 'FINISHED', context.epochMs);
    case 'ABANDON':
      return endMatch(match, 'ABANDONED', context.epochMs);
    case 'REOPEN':
      return { ok: false, error: { code: 'MATCH_NOT_ENDED' } };
    case 'SWAP_SIDES':
      return { ok: true, value: updateProgress(match, { sidesSwapped: !match.progress.sidesSwapped }) };
    case 'EDIT_RAID':
      return editRaid(match, command.eventId, command.raid);
    case 'REMOVE_EVENT':
      return removeEvent(match, command.eventId);
    default:
      return appendAction(match, command, context);
  }
}
