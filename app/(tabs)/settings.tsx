import type { ReactNode } from 'react';

import { AppVersion } from '@/components/settings/AppVersion';
import { DataSection } from '@/components/settings/DataSection';
import { HapticsSection, ThemeSection } from '@/components/settings/PreferenceSections';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { UnreadableSettingsNotice } from '@/components/settings/UnreadableSettingsNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen isTab title="Settings">
      <ScrollContent>
        <UnreadableSettingsNotice />
        <ThemeSection />
        <ReminderSection />
        <HapticsSection />
        <DataSection />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
