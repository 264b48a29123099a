import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useSheets } from '@/hooks/useSheets';
import { FORMAT_NAMES } from '@/logic/match/formats';
import { useMatch } from '@/store/MatchContext';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/Screen';
import { SectionLabel } from '../ui/Text';
import { UnsavedNotice } from '../ui/UnsavedNotice';

export function LiveHeader(): ReactNode {
  const { config } = useMatch();
  const { openSheet } = useSheets();
  return (
    <Row justify="space-between">
      <BackButton />
      <UnsavedNotice fallback={<SectionLabel>{FORMAT_NAMES[config.format]}</SectionLabel>} />
      <IconButton
        icon={Ellipsis}
        label="Match menu"
        onPress={() => openSheet('menu')}
        style={{ marginHorizontal: -12 }}
      />
    </Row>
  );
}
