import type { ReactNode } from 'react';

import { useSettings, useStores } from '@/store/StoresContext';

import { Notice } from '../ui/Notice';

export function UnreadableSettingsNotice(): ReactNode {
  const { settingsStore } = useStores();
  const { status } = useSettings();
  if (status === 'READY' || status === 'LOADING') return null;

  const cause =
    status === 'NEWER_FORMAT'
      ? 'A newer version of Raidbook saved your settings.'
      : 'Your saved settings could not be read.';
  const action =
    status === 'ERROR'
      ? { label: 'Try again', onPress: () => void settingsStore.loadSettings() }
      : { label: 'Replace them', onPress: () => settingsStore.overwriteStoredSettings() };
  return (
    <Notice tone="danger" message={`${cause} Changes here last until you close the app.`} action={action} />
  );
}
