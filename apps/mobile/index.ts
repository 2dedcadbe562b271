import './src/ui/theme/configure-themes';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDependencies } from './src/adapters/create-dependencies';
import { App } from './src/shell/app';
import { handleTasksInBackground } from './src/shell/notification-tasks';

// app.config.ts refuses a store build that would use the default.
const serverUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8787';

// App hides the splash screen once the database and the fonts have loaded.
void preventAutoHideAsync();

const dependencies = createDependencies(serverUrl);

handleTasksInBackground(dependencies);
registerRootComponent(() => createElement(App, { dependencies }));
