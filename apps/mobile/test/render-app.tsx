import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakeDependencies } from '../dev/create-fake-dependencies';
import { FAKE_MODEL_PROVIDER_NAME } from '../dev/fakes/ai-service';
import { createFakeFileStore } from '../dev/fakes/file-store';
import { seedDatabase, type DatabaseSeeder } from '../dev/seed-database';
import { createSimulatedDevice, type DeviceState } from '../dev/simulated-device';
import { createFileDatabaseStorage } from '../src/database/sqlite-storage';
import type { AiService } from '../src/ports/ai-service';
import type { Dependencies } from '../src/ports/dependencies';
import { App } from '../src/shell/app';
import { AppProviders } from '../src/shell/app-providers';
import { createLibsqlConnection } from '../dev/harness/libsql-connection';
import { createNodeBundledContent } from './node-bundled-content';
import { nodeCryptography } from '../dev/harness/node-cryptography';

interface RenderAppOptions extends Partial<Omit<Dependencies, 'aiService'>> {
  route?: string;
  /** Setting values by key. The user has onboarded and consented unless these say otherwise. */
  settings?: object;
  deviceState?: Partial<DeviceState>;
  seed?: DatabaseSeeder;
  /** Replaces single methods of the fake. */
  aiService?: Partial<AiService>;
  wrapper?: React.ComponentType<React.PropsWithChildren>;
}

async function createTestDevice({
  settings,
  deviceState,
  seed,
  aiService,
  ...ports
}: RenderAppOptions) {
  const device = createSimulatedDevice(deviceState);
  const files = new Map<string, string>();
  const fakes = createFakeDependencies(device, {
    bundledContent: createNodeBundledContent(),
    cryptography: nodeCryptography,
    // Closing an in-memory database discards it, so there are no files to handle.
    databaseStorage: createFileDatabaseStorage({
      openConnection: () => createLibsqlConnection(),
      quarantineFiles() {},
      deleteFiles() {},
    }),
    fileStore: createFakeFileStore(files),
    viewCapture: { captureView: async () => btoa('captured view') },
  });
  const dependencies = { ...fakes, ...ports, aiService: { ...fakes.aiService, ...aiService } };
  await seedDatabase(
    dependencies,
    { onboarded: true, consentedProvider: FAKE_MODEL_PROVIDER_NAME, ...settings },
    seed,
  );
  return { dependencies, device, files };
}

function waitForText() {
  return waitFor(() =>
    expect(screen.queryAllByText(/./, { includeHiddenElements: true })).not.toHaveLength(0),
  );
}

/** Renders `element` with the app's providers and no navigator, which the real `Screen` needs. */
export async function renderComponent(element: React.ReactNode, options: RenderAppOptions = {}) {
  const testDevice = await createTestDevice(options);
  render(
    <AppProviders dependencies={testDevice.dependencies}>
      <View testID="component-root">{element}</View>
    </AppProviders>,
  );
  await screen.findByTestId('component-root');
  return testDevice;
}

/** Renders the real routes on real SQLite, with a fake behind every other port. */
export async function renderApp({ route = '/', wrapper, ...options }: RenderAppOptions = {}) {
  const { dependencies, device, files } = await createTestDevice(options);

  async function launchApp(initialUrl: string) {
    render(<App dependencies={dependencies} initialUrl={initialUrl} />, { wrapper });
    await waitForText();
  }

  /** Simulates killing the app and opening it at `initialUrl` with the same stored data. */
  async function restartApp(initialUrl = '/') {
    screen.unmount();
    await launchApp(initialUrl);
  }

  await launchApp(route);
  return { dependencies, device, files, restartApp };
}
