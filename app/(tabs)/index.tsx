import type { ReactNode } from 'react';

import { AdBanner } from '@/components/home/AdBanner';
import { HomeContent } from '@/components/home/HomeContent';
import { DataGate } from '@/components/shell/DataGate';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactNode {
  return (
    <Screen isTab title="Raidbook" leading={<Logo size={36} />}>
      <DataGate>
        <HomeContent />
      </DataGate>
      <AdBanner />
    </Screen>
  );
}
