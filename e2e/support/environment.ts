export const API_PORT = process.env.API_PORT ?? '8090';
export const EXPO_PORT = process.env.EXPO_PORT ?? '8091';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://localhost:${EXPO_PORT}`;
export const DATABASE_URL =
  process.env.E2E_DATABASE_URL ?? 'postgres://localhost/kinbell_e2e';
export const GATEWAY_TOKEN = process.env.GATEWAY_TOKEN ?? 'dev-gateway-token';
