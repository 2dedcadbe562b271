import './src/ui/theme/configure-themes';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDependencies } from './src/adapters/create-dependencies';
import { App } from './src/shell/app';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

// App hides the splash screen once the database and the fonts have loaded.
void preventAutoHideAsync();

const dependencies = createDependencies(serverUrl);

registerRootComponent(() => createElement(App, { dependencies }));
