export * from './jobs';
export * from './mistakes';
export * from './scans';
export * from './sync';
export * from './synced';
export * from './word';
