// Metro lists these directories at build time and evaluates each file on first use.
export const routeModules = require.context('./app', true, /\.tsx$/);
export const localeModules = require.context('.', true, /\/locales\/\w+\.json$/);
export const contentModules = require.context('../generated/content', true, /\.content$/);
export const recordKindModules = require.context('.', true, /\/record-kinds\.ts$/);
