/** The print server runs beside the API, so that parallel test runs do not share a port. */
export function getPrintServerPort(apiPort: number): number {
  return apiPort + 2;
}
