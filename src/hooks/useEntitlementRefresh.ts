/** Mounted once, at the root. */
export function useEntitlementRefresh(): void {}
