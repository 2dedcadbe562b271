import { useFonts } from 'expo-font';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { routeModules } from '../bundled-modules';
import { DatabaseContext } from '../database/database-context';
import { ResetContext } from '../database/reset-context';
import { DependenciesContext, type Dependencies } from '../ports/dependencies';
import { SettingsProvider } from '../services/preferences';
import { FONT_ASSETS } from '../ui/theme/font-assets';
import { AppearanceProvider } from './appearance-provider';
import { FailureView } from './failure-view';
import { useDatabaseSession } from './use-database-session';

interface AppProps {
  dependencies: Dependencies;
  /** The first route. Defaults to the link that launched the app. */
  initialUrl?: string;
  /** Drawn above every screen. */
  children?: ReactNode;
}

function AppContent({ dependencies, initialUrl, children }: AppProps): ReactNode {
  const { state, retry, resetApp } = useDatabaseSession(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = state.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status !== 'open') {
    return (
      <AppearanceProvider>
        <FailureView kind={state.resetRequest ? 'reset' : 'database'} onRetry={retry} />
      </AppearanceProvider>
    );
  }
  return (
    <DatabaseContext value={state.database}>
      <ResetContext value={resetApp}>
        <SettingsProvider>
          <AppearanceProvider>
            <ExpoRoot context={routeModules} location={initialUrl} />
            {children}
          </AppearanceProvider>
        </SettingsProvider>
      </ResetContext>
    </DatabaseContext>
  );
}

export function App(props: AppProps): ReactNode {
  return (
    <DependenciesContext value={props.dependencies}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppContent {...props} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
