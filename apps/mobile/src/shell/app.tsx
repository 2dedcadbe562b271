import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { routeModules } from '../bundled-modules';
import type { Dependencies } from '../ports/dependencies';
import { AppProviders } from './app-providers';

interface AppProps {
  dependencies: Dependencies;
  /** The first route. Defaults to the link that launched the app. */
  initialUrl?: string;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function App({ dependencies, initialUrl, children }: AppProps): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeModules} location={initialUrl} />
      {children}
    </AppProviders>
  );
}
