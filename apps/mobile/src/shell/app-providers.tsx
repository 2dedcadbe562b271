import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseContext } from '../database/database-context';
import { ResetContext } from '../database/reset-context';
import { RecitationProvider } from '../features/worship/recitation';
import { DependenciesContext, type Dependencies } from '../ports/dependencies';
import { AudioSessionProvider } from '../services/audio-session';
import { ParentGateProvider } from '../services/parent-gate';
import { SettingsProvider } from '../services/preferences';
import { FONT_ASSETS } from '../ui/theme/font-assets';
import { AppearanceProvider } from './appearance-provider';
import { CorruptionView } from './corruption-view';
import { FailureView } from './failure-view';
import { useDatabaseSession } from './use-database-session';
import { useReminderLifecycle } from './use-reminder-lifecycle';

interface AppProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

function DatabaseProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  const { state, reopenDatabase, resetApp } = useDatabaseSession(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = state.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useReminderLifecycle(dependencies, state.status === 'open' ? state.database : undefined);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status !== 'open') {
    return (
      <AppearanceProvider>
        {state.failure === 'corruption' ? (
          <CorruptionView onReopen={reopenDatabase} />
        ) : (
          <FailureView kind={state.failure} onRetry={() => reopenDatabase()} />
        )}
      </AppearanceProvider>
    );
  }
  return (
    <DatabaseContext value={state.database}>
      <ResetContext value={resetApp}>
        <SettingsProvider>
          <AppearanceProvider>
            <ParentGateProvider>
              <AudioSessionProvider>
                <RecitationProvider>{children}</RecitationProvider>
              </AudioSessionProvider>
            </ParentGateProvider>
          </AppearanceProvider>
        </SettingsProvider>
      </ResetContext>
    </DatabaseContext>
  );
}

/** Renders `children` once the database, the settings and the fonts have loaded. */
export function AppProviders(props: AppProvidersProps): ReactNode {
  return (
    <DependenciesContext value={props.dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DatabaseProviders {...props} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
