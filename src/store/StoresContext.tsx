import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Observable } from '@/storage/Observable';

import type { LoadStatus } from './loadStatus';
import type { MatchCatalog } from './MatchStore';
import { useServices } from './ServicesContext';
import type { SettingsSnapshot } from './SettingsStore';
import { createStores, loadStores, type Stores } from './stores';
import { subscribeToNothing } from './subscribeToNothing';
import type { TeamCatalog } from './TeamStore';
import { useRequiredContext } from './useRequiredContext';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  useEffect(() => void loadStores(stores), [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

function useSnapshot<Snapshot extends object>(observable: Observable<Snapshot>): Snapshot {
  return useSyncExternalStore(observable.subscribe, observable.getSnapshot);
}

/** Subscribes to one field. While `isSubscribed` is false, a change does not cause a render. */
export function useMatchCatalog<Field extends keyof MatchCatalog>(
  field: Field,
  isSubscribed: boolean = true,
): MatchCatalog[Field] {
  const { matchStore } = useStores();
  return useSyncExternalStore(
    isSubscribed ? matchStore.subscribe : subscribeToNothing,
    () => matchStore.getSnapshot()[field],
  );
}

export function useTeamCatalog(): TeamCatalog {
  return useSnapshot(useStores().teamStore);
}

/** The combined status of the match index and the saved teams. */
export function useDataStatus(): LoadStatus {
  const statuses = [useMatchCatalog('status'), useTeamCatalog().status];
  if (statuses.includes('ERROR')) return 'ERROR';
  return statuses.includes('LOADING') ? 'LOADING' : 'READY';
}

export function useSettings(): SettingsSnapshot {
  return useSnapshot(useStores().settingsStore);
}

export function useHasUnsavedData(): boolean {
  return useSnapshot(useStores().writeQueue).hasUnsavedData;
}
