export type Output = object;

export const phoneOutput: Output = {};
