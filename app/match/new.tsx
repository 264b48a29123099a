import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewMatchForm } from '@/components/setup/NewMatchForm';
import { DataGate } from '@/components/shell/DataGate';

export default function NewMatchRoute(): ReactNode {
  const { rematchId } = useLocalSearchParams<{ rematchId?: string }>();
  return (
    <DataGate screenTitle="New match">
      <NewMatchForm rematchId={rematchId} />
    </DataGate>
  );
}
