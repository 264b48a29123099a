import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useSheets } from '@/hooks/useSheets';
import { FORMAT_NAMES } from '@/logic/match/formats';
import { describeAction } from '@/logic/text/eventText';
import { useMatch } from '@/store/MatchContext';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/Screen';
import { SectionLabel } from '../ui/Text';
import { UnsavedNotice } from '../ui/UnsavedNotice';

/** `showLastEvent` is for the layout that has no other room to say what Undo reverts. */
export function LiveHeader({ showLastEvent = false }: { showLastEvent?: boolean }): ReactNode {
  const { config, steps } = useMatch();
  const step = steps.at(-1);
  const title =
    showLastEvent && step ? describeAction(config, step.before, step.event) : FORMAT_NAMES[config.format];
  const { openSheet } = useSheets();
  return (
    <Row gap={16} justify="space-between">
      <BackButton />
      <UnsavedNotice
        fallback={
          <SectionLabel numberOfLines={1} shrink>
            {title}
          </SectionLabel>
        }
      />
      <IconButton
        icon={Ellipsis}
        label="Match menu"
        onPress={() => openSheet('menu')}
        style={{ marginHorizontal: -12 }}
      />
    </Row>
  );
}
