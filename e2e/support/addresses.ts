export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://postgres@127.0.0.1');
databaseUrl.pathname = `/reblank_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.toString();
