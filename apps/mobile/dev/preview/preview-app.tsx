import { Suspense, use, type ReactNode } from 'react';
import type { Dependencies } from '../../src/ports/dependencies';
import { App } from '../../src/shell/app';
import { seedDatabase } from '../seed-database';
import { createSimulatedDevice } from '../simulated-device';
import { createPreviewDependencies } from './create-preview-dependencies';
import { DevicePanel } from './device-panel';
import { DocumentDirection } from './document-direction';
import './phone-frame.css';

// Screenshots and smoke flows start from a known state: ?settings={…}&device={…}&server=<url>
const parameters = new URLSearchParams(window.location.search);

function readObjectParameter(name: string): object {
  return JSON.parse(parameters.get(name) ?? '{}') as object;
}

const device = createSimulatedDevice(readObjectParameter('device'));

async function prepareDependencies(): Promise<Dependencies> {
  const serverUrl = parameters.get('server') ?? process.env.EXPO_PUBLIC_API_URL;
  const dependencies = await createPreviewDependencies(device, serverUrl);
  await seedDatabase(dependencies, readObjectParameter('settings'));
  return dependencies;
}

const dependenciesPromise = prepareDependencies();

function LoadedApp(): ReactNode {
  return (
    <App dependencies={use(dependenciesPromise)}>
      <DocumentDirection />
      <DevicePanel device={device} />
    </App>
  );
}

export function PreviewApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
