export const DEV_API_PORT = 8000;

/** The development API runs on the host that serves the bundle. */
export function getApiUrl(bundleHostname: string): string {
  return `http://${bundleHostname}:${DEV_API_PORT}`;
}
