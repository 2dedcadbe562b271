export const APP_PORT = 8191;
export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8192);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
