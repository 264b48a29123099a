import { createContext } from 'react';

import type { DoubleTapFilter } from '@/logic/DoubleTapFilter';

import { useRequiredContext } from './useRequiredContext';

export const DoubleTapContext = createContext<DoubleTapFilter | null>(null);

export function useDoubleTapFilter(): DoubleTapFilter {
  return useRequiredContext(DoubleTapContext, 'DoubleTapContext');
}
