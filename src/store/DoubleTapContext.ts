import { createContext } from 'react';

import { DoubleTapFilter } from '@/logic/DoubleTapFilter';

/** The default value serves the error screen, which renders outside the providers. */
export const DoubleTapContext = createContext(new DoubleTapFilter());
