import { useIsFocused } from 'expo-router';

import type { MatchCatalog } from '@/store/MatchStore';
import { useMatchCatalog } from '@/store/StoresContext';

/** Like `useMatchCatalog`, but a covered screen does not re-render until it is focused again. */
export function useVisibleMatchCatalog<Field extends keyof MatchCatalog>(field: Field): MatchCatalog[Field] {
  return useMatchCatalog(field, useIsFocused());
}
