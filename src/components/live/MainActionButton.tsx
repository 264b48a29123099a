import type { ReactNode } from 'react';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { validateRaidAvailability } from '@/logic/match/validateRaid';
import { getNextRaidName } from '@/logic/text/liveText';
import { formatTeamName } from '@/logic/text/matchText';
import { describeRuleError } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';

import { Button, type ButtonProps } from '../ui/Button';

interface MainActionButtonProps extends Pick<ButtonProps, 'size' | 'style' | 'flex'> {
  showDetail?: boolean;
}

/** The Raid button. When no raid is possible, it offers the step that comes first. */
export function MainActionButton({ showDetail = false, ...props }: MainActionButtonProps): ReactNode {
  const { config, state } = useMatch();
  const { openSheet } = useSheets();
  const { dispatchCommand } = useMatchCommands();
  const error = validateRaidAvailability(state);

  if (!error) {
    return (
      <Button
        {...props}
        label={showDetail ? getNextRaidName(config, state) : 'Raid'}
        detail={showDetail ? formatTeamName(config, state.raidingTeam) : undefined}
        variant={`team${state.raidingTeam}`}
        onPress={() => openSheet('raid')}
      />
    );
  }
  switch (error.code) {
    case 'IN_BREAK':
      return (
        <Button
          {...props}
          label="End break"
          onPress={() => dispatchCommand({ type: 'PERIOD_END', nextPeriod: 'H2' })}
        />
      );
    case 'TOSS_REQUIRED':
      return <Button {...props} label="Enter toss" onPress={() => openSheet('toss')} />;
    case 'TIE_BREAK_DECIDED':
      return <Button {...props} label="Finish match" onPress={() => dispatchCommand({ type: 'FINISH' })} />;
    default:
      return <Button {...props} label={describeRuleError(config, error)} variant="secondary" disabled />;
  }
}
