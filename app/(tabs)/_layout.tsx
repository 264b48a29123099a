import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { RouteErrorBoundary } from '@/components/shell/RouteErrorBoundary';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RouteErrorBoundary isTab>{children}</RouteErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
