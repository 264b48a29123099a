import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { getMatchHref } from '@/hooks/routes';
import { useFileSharing } from '@/hooks/useFileSharing';
import { getMatchBaseName } from '@/logic/export/fileNames';
import { createRaidLogCsv } from '@/logic/export/raidLogCsv';
import { createScoreSheetHtml } from '@/logic/export/scoreSheetHtml';
import { useMatch } from '@/store/MatchContext';

import { ListCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

/** Stays open while a file is shared, because iOS would dismiss the share sheet together with it. */
export function ExportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const match = useMatch();
  const { isSharing, errorMessage, shareFile } = useFileSharing();
  const baseName = getMatchBaseName(match.config);
  const rowProps = { showChevron: true, disabled: isSharing };

  function closeUnlessSharing(): void {
    if (!isSharing) onClose();
  }

  function openImagePreview(): void {
    onClose();
    router.navigate(getMatchHref(match.config.id, 'image'));
  }

  return (
    <Dialog onClose={closeUnlessSharing}>
      <Sheet title="Export" onClose={closeUnlessSharing}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <ListCard>
          <ListRow
            {...rowProps}
            label="Result image"
            caption="A picture for the group chat"
            icon={ImageIcon}
            onPress={openImagePreview}
          />
          <ListRow
            {...rowProps}
            label="Score sheet"
            caption="One A4 page to sign, as PDF"
            icon={FileText}
            onPress={() => shareFile((files) => files.sharePdfFile(baseName, createScoreSheetHtml(match)))}
          />
          <ListRow
            {...rowProps}
            label="Raid log"
            caption="Every event for a spreadsheet, as CSV"
            icon={Table}
            onPress={() =>
              shareFile((files) => files.shareTextFile(baseName, 'csv', createRaidLogCsv(match)))
            }
          />
        </ListCard>
      </Sheet>
    </Dialog>
  );
}
