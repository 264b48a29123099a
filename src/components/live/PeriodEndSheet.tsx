import type { ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { useTimeValue } from '@/hooks/useTimeValue';
import { hasPeriodExpired } from '@/logic/match/clock';
import { validateRaidAvailability } from '@/logic/match/validateRaid';
import { getPeriodEndChoices, getPeriodEndMessage, getPeriodEndTitle } from '@/logic/text/periodEndPrompt';
import { useMatch } from '@/store/MatchContext';

import { AdaptiveStack } from '../ui/AdaptiveStack';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { SheetScreen } from '../ui/SheetScreen';
import { Paragraph } from '../ui/Text';

export function PeriodEndSheet(): ReactNode {
  const match = useMatch();
  const { submitCommand } = useMatchCommands();
  const { replaceSheet } = useSheets();
  const { closeScreen } = useCloseScreen();
  const { isLandscape } = useLayoutSize();
  const message = useTimeValue((epochMs) => getPeriodEndMessage(match, epochMs));
  const canLogLastRaid = hasPeriodExpired(match) && validateRaidAvailability(match.state) === null;
  return (
    <SheetScreen title={getPeriodEndTitle(match)} hasCancelButton>
      <Paragraph>{message}</Paragraph>
      <AdaptiveStack gap={12}>
        {getPeriodEndChoices(match).map(({ label, command }, index) => (
          <Button
            key={label}
            label={label}
            flex={isLandscape ? 1 : undefined}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() => submitCommand(command)}
          />
        ))}
      </AdaptiveStack>
      <Row gap={8} align="stretch">
        {canLogLastRaid && (
          <Button label="Log last raid" variant="secondary" flex={1} onPress={() => replaceSheet('raid')} />
        )}
        <Button label="Not yet" variant="secondary" flex={1} onPress={closeScreen} />
      </Row>
    </SheetScreen>
  );
}
