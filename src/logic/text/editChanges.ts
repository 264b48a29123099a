import type { Match, MatchConfig, ReplayStep } from '../match/types';

import { formatTeamName } from './matchText';
import { formatEventReference } from './ruleErrorText';

function listRulings(config: MatchConfig, step: ReplayStep | undefined): string[] {
  if (!step) return [];
  const rulings = step.lonas.map(({ team }) => `a lona for ${formatTeamName(config, team)}`);
  if (step.ruling?.doOrDie) {
    rulings.push(`a ${step.ruling.outcome === 'FAIL' ? 'failed' : 'successful'} do-or-die raid`);
  }
  if (step.ruling?.superTackle) rulings.push('a super tackle');
  return rulings;
}

/** Describes each lona, do-or-die result and super tackle that differs between two versions of a match. */
export function describeRulingChanges(original: Match, edited: Match): string[] {
  const { config } = original;
  const editedStepsByEventId = new Map(edited.steps.map((step) => [step.event.id, step]));
  return original.steps.flatMap((originalStep) => {
    const editedStep = editedStepsByEventId.get(originalStep.event.id);
    const originalRulings = listRulings(config, originalStep);
    const editedRulings = listRulings(config, editedStep);
    const predicates = [
      ...originalRulings
        .filter((ruling) => !editedRulings.includes(ruling))
        .map((ruling) => `no longer ${ruling}`),
      ...editedRulings.filter((ruling) => !originalRulings.includes(ruling)).map((ruling) => `now ${ruling}`),
    ];
    return predicates.map(
      (predicate) => `${formatEventReference(config, editedStep ?? originalStep)} is ${predicate}.`,
    );
  });
}
