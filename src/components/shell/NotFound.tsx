import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

interface NotFoundProps {
  subject: 'Match' | 'Team' | 'Player' | 'Page';
}

export function HomeButton(): ReactNode {
  return <Button label="Go to Home" onPress={() => router.dismissTo('/')} />;
}

export function NotFound({ subject }: NotFoundProps): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={`${subject} not found`}
      message="It is not on this phone. It may have been deleted."
    >
      <HomeButton />
    </EmptyState>
  );
}

export function NotFoundScreen({ subject }: NotFoundProps): ReactNode {
  return (
    <Screen title={subject}>
      <ScrollContent>
        <NotFound subject={subject} />
      </ScrollContent>
    </Screen>
  );
}
