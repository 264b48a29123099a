import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFound';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="Page" />;
}
