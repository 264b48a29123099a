import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/types';
import { ServicesContext } from '@/store/ServicesContext';

const routeContext = require.context('../app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
