export { RouteErrorBoundary as ErrorBoundary } from '../shell/failure-view';
export { RootLayout as default } from '../shell/root-layout';
