import '@expo/metro-runtime';
import '../src/ui/theme/configure-themes';
import { registerRootComponent } from 'expo';
import { PreviewApp } from './preview/preview-app';

registerRootComponent(PreviewApp);
