import Share from 'lucide-react-native/icons/share-2';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFileSharing } from '@/hooks/useFileSharing';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getMatchBaseName } from '@/logic/export/fileNames';
import { useMatch } from '@/store/MatchContext';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Caption } from '../ui/Text';

import { RESULT_CARD_SIZE, ResultCard } from './ResultCard';

const IMAGE_SIZE = { width: 1080, height: 1350 };

export function ResultImageScreen(): ReactNode {
  const { config } = useMatch();
  const { contentWidth } = useLayoutSize();
  const { isSharing, errorMessage, shareFile } = useFileSharing();
  const cardRef = useRef<View>(null);
  const scale = contentWidth / RESULT_CARD_SIZE.width;

  function shareImage(): void {
    shareFile((files) => files.shareViewImage(getMatchBaseName(config), cardRef, IMAGE_SIZE));
  }

  return (
    <Screen
      title="Result image"
      footer={<Button label="Share image" icon={Share} disabled={isSharing} onPress={shareImage} />}
    >
      <ScrollContent gap={12}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Panel
          padded={false}
          align="center"
          justify="center"
          style={{ height: RESULT_CARD_SIZE.height * scale }}
        >
          <View style={{ transform: [{ scale }] }}>
            <ResultCard ref={cardRef} />
          </View>
        </Panel>
        <Caption align="center">{`${IMAGE_SIZE.width} × ${IMAGE_SIZE.height}, sized for chats and feeds`}</Caption>
      </ScrollContent>
    </Screen>
  );
}
