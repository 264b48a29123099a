import type { ReactNode } from 'react';

import { version } from '../../../package.json';
import { Caption } from '../ui/Text';

export function AppVersion(): ReactNode {
  return <Caption align="center">{`Raidbook ${version}`}</Caption>;
}
