import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { DataGate } from '@/components/shell/DataGate';
import { TeamList } from '@/components/teams/TeamList';
import { HeaderButton, Screen } from '@/components/ui/Screen';

export default function TeamsRoute(): ReactNode {
  return (
    <Screen
      isTab
      title="Teams"
      trailing={<HeaderButton label="New team" icon={Plus} onPress={() => router.navigate('/team/new')} />}
    >
      <DataGate>
        <TeamList />
      </DataGate>
    </Screen>
  );
}
