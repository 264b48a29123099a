import { executeCommand, type MatchCommand } from '@/logic/match/commands';
import type { MatchResult } from '@/logic/match/replay';
import { describeRuleError } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';
import { useStores } from '@/store/StoresContext';
import { useShowToast } from '@/store/ToastContext';

import { useCloseScreen } from './useCloseScreen';
import { useHaptics } from './useHaptics';

interface MatchCommands {
  /** Plays a haptic on success and shows the reason on refusal. Returns whether the command was accepted. */
  dispatchCommand: (command: MatchCommand) => boolean;
  /** Dispatches the command and closes the current sheet. Does nothing once the sheet has closed. */
  submitCommand: (command: MatchCommand) => void;
  previewCommand: (command: MatchCommand) => MatchResult;
  /** Returns the user-facing reason that the command would be refused. */
  getRefusalReason: (command: MatchCommand) => string | undefined;
}

export function useMatchCommands(): MatchCommands {
  const match = useMatch();
  const { matchStore, services } = useStores();
  const playFeedback = useHaptics();
  const showToast = useShowToast();
  const { closeScreen, isScreenFocused } = useCloseScreen();

  function dispatchCommand(command: MatchCommand): boolean {
    const result = matchStore.dispatchCommand(match.config.id, command);
    if (result.ok) playFeedback('CONFIRM');
    else showToast(`${describeRuleError(match.config, result.error)}.`);
    return result.ok;
  }

  function submitCommand(command: MatchCommand): void {
    if (isScreenFocused() && dispatchCommand(command)) closeScreen();
  }

  function previewCommand(command: MatchCommand): MatchResult {
    return executeCommand(match, command, { epochMs: services.getEpochMs(), eventId: 'preview' });
  }

  function getRefusalReason(command: MatchCommand): string | undefined {
    const result = previewCommand(command);
    return result.ok ? undefined : describeRuleError(match.config, result.error);
  }

  return { dispatchCommand, submitCommand, previewCommand, getRefusalReason };
}
