import './src/ui/theme/configure-themes';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDependencies } from './src/adapters/create-dependencies';
import { App } from './src/shell/app';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const dependencies = createDependencies(serverUrl);

registerRootComponent(() => createElement(App, { dependencies }));
