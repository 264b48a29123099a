import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFileSharing } from '@/hooks/useFileSharing';
import { getMatchBaseName } from '@/logic/export/fileNames';
import { createResultText } from '@/logic/export/resultText';
import { describeMatchDetails } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Caption } from '../ui/Text';

import { ExportDialog } from './ExportDialog';
import { FinalScore } from './FinalScore';

export function SummaryHeader(): ReactNode {
  const match = useMatch();
  const { isSharing, errorMessage, shareFile } = useFileSharing();
  const [isExporting, setIsExporting] = useState(false);
  const buttonProps = { size: 'small', disabled: isSharing, style: styles.button } as const;

  function shareResult(): void {
    shareFile((files) => files.shareTextFile(getMatchBaseName(match.config), 'txt', createResultText(match)));
  }

  function openRematch(): void {
    router.navigate({ pathname: '/match/new', params: { rematchId: match.config.id } });
  }

  return (
    <Column gap={12} style={styles.header}>
      <Panel gap={4}>
        <FinalScore />
        <Caption align="center">{describeMatchDetails(match)}</Caption>
      </Panel>
      <Row gap={8} style={styles.actions}>
        <Button {...buttonProps} label="Share" icon={Share} onPress={shareResult} />
        <Button
          {...buttonProps}
          label="Export"
          icon={FileText}
          variant="secondary"
          onPress={() => setIsExporting(true)}
        />
        <Button {...buttonProps} label="Rematch" icon={Repeat} variant="secondary" onPress={openRematch} />
      </Row>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isExporting && <ExportDialog onClose={() => setIsExporting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 8 },
  actions: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: 100, paddingHorizontal: 8 },
});
