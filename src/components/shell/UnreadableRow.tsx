import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import type { ReadError } from '@/storage/storedValue';

import { Card } from '../ui/Card';
import { ConfirmationDialog } from '../ui/Confirmation';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Caption, Text } from '../ui/Text';

export function describeReadError(error: ReadError): string {
  return error === 'NEWER_FORMAT'
    ? 'A newer version of Raidbook saved it. Update the app to open it.'
    : 'Its saved data is damaged. Raidbook has kept it unchanged.';
}

interface UnreadableRowProps {
  subject: 'match' | 'team';
  error: ReadError;
  onDelete: () => void;
}

export function UnreadableRow({ subject, error, onDelete }: UnreadableRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Row gap={12}>
        <Icon icon={TriangleAlert} color="danger" />
        <Column fill>
          <Text variant="strong">{`Unreadable ${subject}`}</Text>
          <Caption>{describeReadError(error)}</Caption>
        </Column>
        <IconButton
          icon={Trash}
          label={`Delete unreadable ${subject}`}
          variant="raised"
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmationDialog
          title={`Delete this ${subject}?`}
          message="Its data will be removed from this phone for good."
          confirmLabel={`Delete ${subject}`}
          destructive
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
