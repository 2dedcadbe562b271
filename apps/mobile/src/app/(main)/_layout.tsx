export { MainLayout as default } from '../../shell/main-layout';

export const unstable_settings = { anchor: '(tabs)' };
