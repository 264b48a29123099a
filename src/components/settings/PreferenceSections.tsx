import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import type { ThemePreference } from '@/logic/settings';
import { useSettings, useStores } from '@/store/StoresContext';

import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/Switch';

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'SYSTEM', label: 'System' },
  { value: 'LIGHT', label: 'Light' },
  { value: 'DARK', label: 'Dark' },
];

export function ThemeSection(): ReactNode {
  const { settingsStore } = useStores();
  const { settings } = useSettings();
  return (
    <Section label="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => settingsStore.updateSettings({ theme })}
      />
    </Section>
  );
}

export function HapticsSection(): ReactNode {
  const { settingsStore } = useStores();
  const { settings } = useSettings();
  return (
    <Section label="During a match">
      <ListCard>
        <SwitchRow
          label="Haptics"
          icon={Vibrate}
          value={settings.haptics}
          onChange={(haptics) => settingsStore.updateSettings({ haptics })}
        />
      </ListCard>
    </Section>
  );
}
