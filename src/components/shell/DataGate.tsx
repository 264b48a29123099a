import type { PropsWithChildren, ReactNode } from 'react';

import { useDataStatus, useStores } from '@/store/StoresContext';

import { LoadingIndicator, ReadFailure } from '../ui/LoadStates';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

interface DataGateProps extends PropsWithChildren {
  /** Set when the children render their own `Screen`, to give the loading and error states one too. */
  screenTitle?: string;
}

/** Renders its children once the match index and the saved teams are read. */
export function DataGate({ screenTitle, children }: DataGateProps): ReactNode {
  const { matchStore, teamStore } = useStores();
  const status = useDataStatus();
  if (status === 'READY') return children;

  function retryReads(): void {
    if (matchStore.getSnapshot().status === 'ERROR') void matchStore.loadCatalog();
    if (teamStore.getSnapshot().status === 'ERROR') void teamStore.loadTeams();
  }

  const content = (
    <ScrollContent>
      {status === 'ERROR' ? <ReadFailure onRetry={retryReads} /> : <LoadingIndicator />}
    </ScrollContent>
  );
  return screenTitle === undefined ? content : <Screen title={screenTitle}>{content}</Screen>;
}
