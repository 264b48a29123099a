import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import type { MatchCommand } from '@/logic/match/commands';
import { getRunningScore } from '@/logic/match/periods';
import type { RuleError } from '@/logic/match/ruleError';
import { describeRulingChanges } from '@/logic/text/editChanges';
import { formatScore } from '@/logic/text/format';
import { describeRuleError, formatEventReference } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';

import { CommandSheet } from '../match/CommandSheet';
import { ScoreLine } from '../match/ScoreLine';
import { ConfirmationButtons } from '../ui/Confirmation';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SheetScreen } from '../ui/SheetScreen';
import { Caption, Paragraph, Text } from '../ui/Text';

function RefusedChange({ error, onCancel }: { error: RuleError; onCancel: () => void }): ReactNode {
  const { config } = useMatch();
  const { replaceSheet } = useSheets();
  const reason = describeRuleError(config, error);

  function openCorrections(): void {
    router.back();
    replaceSheet('corrections');
  }

  return (
    <SheetScreen
      title="Cannot change this"
      hasCancelButton
      footer={
        <ConfirmationButtons
          confirmLabel="Corrections"
          cancelLabel="Back"
          onConfirm={openCorrections}
          onCancel={onCancel}
        />
      }
    >
      <Notice
        tone="danger"
        message={
          error.source
            ? `A later entry would be impossible: ${formatEventReference(config, error.source)}. ${reason}.`
            : `${reason}.`
        }
      />
      <Paragraph>
        Nothing was saved. Use Corrections to set the score, court, raiding team or clock directly.
      </Paragraph>
    </SheetScreen>
  );
}

interface ChangeReviewProps {
  title: string;
  description: string;
  command: MatchCommand;
  confirmLabel: string;
  onCancel: () => void;
}

/** Shows what replaying the match with a changed log would do, before anything is saved. */
export function ChangeReview({ description, ...props }: ChangeReviewProps): ReactNode {
  const match = useMatch();
  const result = useMatchCommands().previewCommand(props.command);
  if (!result.ok) return <RefusedChange error={result.error} onCancel={props.onCancel} />;
  return (
    <CommandSheet cancelLabel="Back" {...props}>
      <Paragraph>{description}</Paragraph>
      <Panel>
        <ScoreLine names={match.config} score={getRunningScore(result.value.state)} fontSize={44}>
          <Caption>Was</Caption>
          <Text variant="number">{formatScore(getRunningScore(match.state))}</Text>
        </ScoreLine>
      </Panel>
      {describeRulingChanges(match, result.value).map((message, index) => (
        <Notice key={index} message={message} />
      ))}
    </CommandSheet>
  );
}
