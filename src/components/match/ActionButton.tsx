import type { ReactNode } from 'react';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import type { MatchAction } from '@/logic/match/events';
import { describeAction } from '@/logic/text/eventText';
import { useMatch } from '@/store/MatchContext';

import { Button, type ButtonProps } from '../ui/Button';
import { FooterHint } from '../ui/FooterHint';

/** Submits `action` under the label that the log will show, or says why the rules refuse it. */
export function ActionButton({
  action,
  ...props
}: Partial<ButtonProps> & { action: MatchAction }): ReactNode {
  const { config, state } = useMatch();
  const { submitCommand, getRefusalReason } = useMatchCommands();
  const refusalReason = getRefusalReason(action);
  if (refusalReason) return <FooterHint text={refusalReason} />;
  return (
    <Button label={describeAction(config, state, action)} onPress={() => submitCommand(action)} {...props} />
  );
}
